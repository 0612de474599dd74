import { useRef, useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Pressable, StyleSheet, TextInput, View, type TextInputInstance } from 'react-native';

import { ControlledSwitchRow } from '../../components/ui/ControlledSwitchRow';
import { FieldError } from '../../components/ui/FieldError';
import { FieldLabel } from '../../components/ui/FieldLabel';
import { Row } from '../../components/ui/Row';
import { Text } from '../../components/ui/Text';
import { usePriceRangeText } from '../../hooks/usePriceRangeText';
import { getText } from '../../locales';
import { createStylesHook, radii, sizes, spacing, typography, useColors } from '../../theme';
import { getCurrencySymbol, isCurrencySymbolTrailing } from '../../utils/money';
import type { EditorStepProps } from './listingForm';
import { useListingField } from './useListingField';

export function PriceStep({ form }: EditorStepProps): ReactElement {
  const city = useWatch({ control: form.control, name: 'city' });
  const type = useWatch({ control: form.control, name: 'type' });
  const hint = usePriceRangeText(city, type) ?? getText('editor.price.rentHint');
  const price = useListingField(form, 'price', 'deposit');
  const deposit = useListingField(form, 'deposit');
  const symbol = city ? getCurrencySymbol(city.currency) : '';
  const isSymbolTrailing = !!city && isCurrencySymbolTrailing(city.currency);
  return (
    <>
      <RentInput symbol={symbol} isSymbolTrailing={isSymbolTrailing} hint={hint} {...price} />
      <View>
        <DepositRow symbol={symbol} isSymbolTrailing={isSymbolTrailing} {...deposit} />
        <ControlledSwitchRow
          control={form.control}
          name="billsIncluded"
          label={getText('editor.price.billsIncluded')}
          hasSeparator={false}
        />
      </View>
    </>
  );
}

interface AmountProps {
  symbol: string;
  isSymbolTrailing: boolean;
  value: string;
  error: string | undefined;
  onChange: (value: string) => void;
}

/** A longer amount is set smaller, so that it fits a narrow phone. */
const MAX_LARGE_AMOUNT_LENGTH = 7;

function RentInput({
  symbol,
  isSymbolTrailing,
  hint,
  value,
  error,
  onChange,
}: AmountProps & { hint: string }): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const [startsEmpty] = useState(value === '');
  const label = getText('editor.price.rent');
  const size = (symbol + value).length > MAX_LARGE_AMOUNT_LENGTH ? styles.small : styles.large;
  return (
    <View style={styles.rent}>
      <FieldLabel text={label} />
      <View style={[styles.line, styles.rentLine]}>
        {isSymbolTrailing && (
          // The input lies over this copy of its text, which makes the symbol follow the digits.
          <Text
            aria-hidden
            variant="hero"
            allowFontScaling={false}
            numberOfLines={1}
            style={[styles.spacer, size]}
          >
            {value || '0'}
          </Text>
        )}
        <Text aria-hidden variant="hero" allowFontScaling={false} style={size}>
          {symbol}
        </Text>
        <TextInput
          aria-label={label}
          value={value}
          onChangeText={onChange}
          placeholder="0"
          placeholderTextColor={colors.foregroundMuted}
          selectionColor={colors.brand}
          inputMode="decimal"
          autoFocus={startsEmpty}
          allowFontScaling={false}
          style={[
            styles.input,
            styles.rentInput,
            size,
            isSymbolTrailing && StyleSheet.absoluteFill,
          ]}
        />
      </View>
      <FieldError message={error} />
      {!error && (
        <Text variant="secondary" color="foregroundMuted">
          {hint}
        </Text>
      )}
    </View>
  );
}

function DepositRow({
  symbol,
  isSymbolTrailing,
  value,
  error,
  onChange,
}: AmountProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const inputRef = useRef<TextInputInstance>(null);
  const label = getText('editor.price.deposit');
  return (
    <Pressable accessible={false} tabIndex={-1} onPress={() => inputRef.current?.focus()}>
      <Row
        label={label}
        error={error}
        trailing={
          <View style={[styles.line, styles.depositFrame, isSymbolTrailing && styles.reversed]}>
            <Text aria-hidden color="foregroundMuted">
              {symbol}
            </Text>
            <TextInput
              ref={inputRef}
              aria-label={label}
              value={value}
              onChangeText={onChange}
              placeholder="0"
              placeholderTextColor={colors.foregroundMuted}
              selectionColor={colors.brand}
              inputMode="decimal"
              style={[styles.input, styles.depositInput]}
            />
          </View>
        }
      />
    </Pressable>
  );
}

const useStyles = createStylesHook((colors) => ({
  rent: { gap: spacing.xxs },
  line: { flexDirection: 'row', alignItems: 'center' },
  reversed: { flexDirection: 'row-reverse', gap: spacing.xxs },
  input: {
    flex: 1,
    minWidth: 0,
    padding: 0,
    color: colors.foreground,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  rentLine: { minHeight: 76 },
  spacer: { flexShrink: 1, opacity: 0, letterSpacing: -0.8, marginRight: spacing.sm },
  rentInput: { fontFamily: typography.hero.fontFamily, letterSpacing: -0.8, minHeight: 76 },
  large: { fontSize: 62, lineHeight: 76 },
  small: { fontSize: 38, lineHeight: 48 },
  depositFrame: {
    width: '45%',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.field,
    backgroundColor: colors.inputBackground,
  },
  depositInput: {
    minHeight: sizes.touchTarget,
    fontSize: typography.body.fontSize,
    textAlign: 'right',
  },
}));
