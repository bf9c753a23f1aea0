import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Gamepad2 from 'lucide-react-native/icons/gamepad-2';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';

import appConfig from '../../../app.json';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';

export function AboutSection(): ReactElement {
  const navigation = useNavigation();
  return (
    <Section title="About">
      <ListRow icon={Gamepad2} title={appConfig.expo.name} subtitle={`Version ${appConfig.expo.version}`} />
      <ListRow
        icon={ShieldCheck}
        title="Privacy"
        subtitle="No account, no ads, no tracking. Your layouts, devices and settings stay on this phone. Wi-Fi is used only to find TVs nearby."
      />
      <ListRow
        icon={ScrollText}
        title="Open-source licenses"
        trailing={<Icon icon={ChevronRight} color="secondaryText" />}
        onPress={() => navigation.navigate('Licenses')}
      />
    </Section>
  );
}
