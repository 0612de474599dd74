import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { hasErrorCode } from '../../api/errors';
import { useRoommateProfile } from '../../api/roommates';
import type { Schema } from '../../api/types';
import { ListingGallery } from '../../components/listings/ListingGallery';
import { ProfileAnswers } from '../../components/roommates/ProfileAnswers';
import { ProfileSummary } from '../../components/roommates/ProfileSummary';
import { RoommateMenu } from '../../components/roommates/RoommateMenu';
import { Button } from '../../components/ui/Button';
import { EmptyView } from '../../components/ui/EmptyView';
import { NavigationBar } from '../../components/ui/NavigationBar';
import { QueryFallback } from '../../components/ui/QueryFallback';
import { Screen } from '../../components/ui/Screen';
import { ScrollScreen } from '../../components/ui/ScrollScreen';
import { Section } from '../../components/ui/Section';
import { RowsSkeleton } from '../../components/ui/Skeleton';
import { Text } from '../../components/ui/Text';
import { getText } from '../../locales';
import type { ScreenProps } from '../../navigation/routes';
import { radii } from '../../theme';
import { getFirstName } from '../../utils/roommateText';
import { MessageButton, SwipeButtons } from './profileActions';

export function RoommateProfileScreen({
  route,
  navigation,
}: ScreenProps<'RoommateProfile'>): ReactElement {
  const { userId, canSwipe = false } = route.params;
  const query = useRoommateProfile(userId);
  const isGone = hasErrorCode(query.error, 'not_found');
  const profile = query.data ?? route.params.profile;

  if (isGone) {
    return (
      <Screen header={<NavigationBar />}>
        <EmptyView
          icon={UserRoundX}
          title={getText('roommateProfile.gone.title')}
          message={getText('roommateProfile.gone.message')}
        >
          <Button label={getText('common.done')} onPress={navigation.goBack} />
        </EmptyView>
      </Screen>
    );
  }
  if (!profile) {
    return (
      <Screen header={<NavigationBar />}>
        <QueryFallback query={query} skeleton={<RowsSkeleton leading="avatar" />} />
      </Screen>
    );
  }
  const { user, matchId, photoKeys = [] } = profile;
  return (
    <ScrollScreen
      header={
        <NavigationBar>
          <RoommateMenu user={user} matchId={matchId} onRemoved={navigation.goBack} />
        </NavigationBar>
      }
      footer={
        matchId ? (
          <MessageButton matchId={matchId} name={getFirstName(user)} />
        ) : (
          canSwipe && <SwipeButtons userId={userId} onSwiped={navigation.goBack} />
        )
      }
    >
      {photoKeys.length > 0 && <ListingGallery photoKeys={photoKeys} style={styles.gallery} />}
      <ProfileSummary profile={profile} />
      {profile.bio ? <Text>{profile.bio}</Text> : null}
      <ScoreExplanation profile={profile} />
    </ScrollScreen>
  );
}

function ScoreExplanation({ profile }: { profile: Schema<'RoommateProfile'> }): ReactElement {
  const { compatibility } = profile;
  if (!compatibility) {
    return <ProfileAnswers profile={profile} />;
  }
  const hasPrivatePart = compatibility.parts.some((part) => part.isPrivate);
  return (
    <Section
      title={getText('roommateProfile.score.title', { score: compatibility.score })}
      footnote={getText(`roommateProfile.score.${hasPrivatePart ? 'privateFootnote' : 'footnote'}`)}
    >
      <ProfileAnswers profile={profile} />
    </Section>
  );
}

const styles = StyleSheet.create({ gallery: { aspectRatio: 1, borderRadius: radii.sheet } });
