import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import FileText from 'lucide-react-native/icons/file-text';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';

import { buildPolicyUrl } from '../../api/policies';
import { Icon } from '../../components/ui/Icon';
import { Row } from '../../components/ui/Row';
import { getText } from '../../locales';
import { useServices } from '../../services';

const PAGES = [
  { page: 'support', icon: LifeBuoy },
  { page: 'privacy', icon: Lock },
  { page: 'terms', icon: FileText },
] as const;

export function AboutRows(): ReactElement {
  const { system } = useServices();
  return (
    <>
      {PAGES.map(({ page, icon }) => (
        <Row
          key={page}
          icon={icon}
          label={getText(`account.policies.${page}`)}
          trailing={<Icon icon={ArrowUpRight} size={18} color="foregroundMuted" />}
          onPress={() => system.openWebPage(buildPolicyUrl(page))}
        />
      ))}
    </>
  );
}
