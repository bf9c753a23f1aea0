import type { ReactElement } from 'react';

import { Screen, ScreenScrollView } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { SettingSlider } from '../common/SettingSlider';

import { AboutSection } from './AboutSection';
import { DevicesSection } from './DevicesSection';
import { FeelSection } from './FeelSection';
import { PointerPreview } from './previews/PointerPreview';
import { StickPreview } from './previews/StickPreview';
import { useScrollLock } from './previews/useScrollLock';
import { SettingNote } from './SettingNote';
import { TiltSection } from './TiltSection';

export function SettingsScreen(): ReactElement {
  const { isScrollLocked, trackTouches } = useScrollLock();

  return (
    <Screen title="Settings">
      <ScreenScrollView scrollEnabled={!isScrollLocked}>
        <FeelSection />
        <Section title="Controls">
          <StickPreview onTouches={trackTouches} />
          <SettingSlider name="buttonScale" />
          <SettingSlider name="stickDeadZone" />
          <SettingNote>The stick ignores movement inside the yellow ring.</SettingNote>
        </Section>
        <Section title="Touchpad and mouse">
          <PointerPreview onTouches={trackTouches} />
          <SettingSlider name="pointerSpeed" />
        </Section>
        <TiltSection />
        <DevicesSection />
        <AboutSection />
      </ScreenScrollView>
    </Screen>
  );
}
