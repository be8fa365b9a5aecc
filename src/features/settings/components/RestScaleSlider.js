import Slider from '@react-native-community/slider';
import { StyleSheet, View } from 'react-native';
import { effectiveRestSec, WRITTEN_REST_BASE_SEC } from '@/features/engine';
import { REST_SCALE } from '@/features/profile/constants/choices';
import { changeProfile } from '@/features/profile/services/profileStore';
import { restBaseSec } from '@/features/profile/utils/restBase';
import { ThemedText } from '@/shared/components/ThemedText';
import { useCopy } from '@/shared/copy';
import { useFocusOutline } from '@/shared/hooks/useFocusOutline';
import { color, layout, panel, target } from '@/shared/theme';
import { clamp } from '@/shared/utils/arithmetic';
import { shortDuration } from '@/shared/utils/durations';
import { useSliderTouch } from '../hooks/useSliderTouch';

const STEPS = { increment: 1, ArrowRight: 1, ArrowUp: 1, decrement: -1, ArrowLeft: -1, ArrowDown: -1 };

function setScale(value) {
  changeProfile({ restScale: clamp(Math.round(value / REST_SCALE.step) * REST_SCALE.step, REST_SCALE) });
}

export function RestScaleSlider({ profile }) {
  const { restScale } = profile;
  const { t, number } = useCopy();
  const [focusHandlers, outline] = useFocusOutline();
  const { key, frameHandlers, onValueChange } = useSliderTouch(restScale, setScale);
  const shown = `${number(restScale)}×`;
  const stepBy = (name) => STEPS[name] && setScale(restScale + STEPS[name] * REST_SCALE.step);
  return (
    <View style={panel.padded}>
      <View style={layout.row}>
        <ThemedText preset="strong" style={layout.fill}>
          {t('you.restScale')}
        </ThemedText>
        <ThemedText preset="number">{shown}</ThemedText>
      </View>
      {/* The library's slider has no keys and no spoken value on the web, so its frame is the control. */}
      <View
        accessible
        focusable
        tabIndex={0}
        role="slider"
        aria-label={t('you.restScale')}
        aria-valuetext={shown}
        aria-valuemin={REST_SCALE.min * 100}
        aria-valuemax={REST_SCALE.max * 100}
        aria-valuenow={restScale * 100}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={(event) => stepBy(event.nativeEvent.actionName)}
        onKeyDown={(event) => stepBy(event.key)}
        style={outline}
        {...focusHandlers}
      >
        <View aria-hidden {...frameHandlers}>
          <Slider
            key={key}
            style={styles.slider}
            value={restScale}
            minimumValue={REST_SCALE.min}
            maximumValue={REST_SCALE.max}
            step={REST_SCALE.step}
            tapToSeek
            minimumTrackTintColor={color.text}
            maximumTrackTintColor={color.fieldBorder}
            thumbTintColor={color.text}
            onValueChange={onValueChange}
          />
        </View>
      </View>
      <ThemedText preset="detail">
        {t('you.restExample', {
          time: shortDuration(t, effectiveRestSec(WRITTEN_REST_BASE_SEC, restBaseSec(profile), restScale)),
        })}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({ slider: { height: target.min } });
