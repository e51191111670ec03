import { NavigationContext } from '@react-navigation/native';
import {
  createContext,
  use,
  useCallback,
  useEffect,
  useEffectEvent,
  useId,
  useLayoutEffect,
  useState,
  type ReactNode,
} from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  Platform,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { useFocusReturn } from '@/hooks/ui/use-focus';
import { useTheme } from '@/lib/theme';

import { isSecondTap } from './double-tap';

interface Props {
  label: string;
  /** Called for a tap beside the content, for Escape, for Android's back button, and when its screen is left. */
  onClose: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Puts a further layer into the open modal, or takes it out. */
type Place = (id: string, layer?: Props) => void;

const OpenModal = createContext<Place | null>(null);

function Layer({ onClose, style, children }: Props) {
  const { colors } = useTheme();
  useFocusReturn();
  return (
    <>
      <View
        aria-hidden
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
        onStartShouldSetResponder={() => true}
        onResponderRelease={({ nativeEvent }) => isSecondTap(nativeEvent) || onClose()}
      />
      <KeyboardAvoidingView behavior="padding" onAccessibilityEscape={onClose} style={styles.layer}>
        <View style={[styles.layer, style]}>{children}</View>
      </KeyboardAvoidingView>
    </>
  );
}

function OwnModal(props: Props) {
  const [above, setAbove] = useState<Record<string, Props>>({});
  const place = useCallback<Place>(
    (id, layer) =>
      setAbove((layers) => {
        const { [id]: before, ...others } = layers;
        return layer ? { ...layers, [id]: layer } : others;
      }),
    [],
  );
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={props.label}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={props.onClose}
    >
      <OpenModal value={place}>
        <Layer {...props} />
        {Object.entries(above).map(([id, layer]) => (
          <View key={id} aria-modal style={StyleSheet.absoluteFill}>
            <Layer {...layer} />
          </View>
        ))}
      </OpenModal>
    </Modal>
  );
}

function InOpenModal({ place, layer }: { place: Place; layer: Props }) {
  const id = useId();
  useLayoutEffect(() => place(id, layer), [place, id, layer]);
  useLayoutEffect(() => {
    // A layer makes room only for a keyboard that opens after it.
    Keyboard.dismiss();
    return () => place(id);
  }, [place, id]);
  return null;
}

/**
 * A modal layer over a scrim, clear of the keyboard. On iOS, a modal that closes together with one above it stays
 * behind, empty, and blocks every touch. So there, overlays within one another share the outermost's modal.
 */
export function Overlay(props: Props) {
  const place = use(OpenModal);
  // A link, a push or the browser's buttons can change the screen beneath it.
  const screen = use(NavigationContext);
  const close = useEffectEvent(props.onClose);
  useEffect(() => screen?.addListener('blur', () => close()), [screen]);
  return place && Platform.OS === 'ios' ? (
    <InOpenModal place={place} layer={props} />
  ) : (
    <OwnModal {...props} />
  );
}

const styles = StyleSheet.create({ layer: { flex: 1, pointerEvents: 'box-none' } });
