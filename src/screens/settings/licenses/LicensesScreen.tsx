import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { StackScreenProps } from '../../../navigation/routes';
import { Icon } from '../../../ui/Icon';
import { Screen, ScreenScrollView } from '../../../ui/Screen';
import { Section } from '../../../ui/Section';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';

import licenseTexts from './licenseTexts.json';
import { OPEN_SOURCE_PROJECTS, type LicenseId } from './openSourceProjects';

const LICENSE_TITLES: Record<LicenseId, string> = {
  'OFL-1.1': 'SIL Open Font License 1.1',
  ISC: 'ISC License',
  MIT: 'MIT License',
  'BSD-3-Clause': 'BSD 3-Clause License',
  'Apache-2.0': 'Apache License 2.0',
};

const LICENSE_IDS = [...new Set(OPEN_SOURCE_PROJECTS.map(({ licenseId }) => licenseId))];

function LicenseSection({ licenseId }: { licenseId: LicenseId }): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const projects = OPEN_SOURCE_PROJECTS.filter((project) => project.licenseId === licenseId);

  return (
    <Section title={LICENSE_TITLES[licenseId]}>
      {projects.map(({ name, copyrightHolder }) => (
        <View key={name} style={styles.project}>
          <Text variant="heading">{name}</Text>
          <Text variant="caption" color="secondaryText">
            Copyright © {copyrightHolder}
          </Text>
        </View>
      ))}
      <Touchable
        aria-label={`Read the ${LICENSE_TITLES[licenseId]}`}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.toggle}
      >
        <Text variant="label" color="accent">
          Read the license
        </Text>
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} size={18} color="accent" />
      </Touchable>
      {isExpanded && (
        <Text variant="caption" color="secondaryText" style={styles.licenseText}>
          {licenseTexts[licenseId]}
        </Text>
      )}
    </Section>
  );
}

export function LicensesScreen({ navigation }: StackScreenProps<'Licenses'>): ReactElement {
  return (
    <Screen title="Licenses" onBack={() => navigation.goBack()}>
      <ScreenScrollView>
        {LICENSE_IDS.map((licenseId) => (
          <LicenseSection key={licenseId} licenseId={licenseId} />
        ))}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  project: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  toggle: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingHorizontal: spacing.lg },
  licenseText: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
