import {
  createContext,
  useCallback,
  useContext,
  useId,
  useLayoutEffect,
  useState,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';

/** Adds or updates the overlay `id`; a null `content` removes it. */
type SetOverlay = (id: string, content: ReactNode) => void;

const OverlayContext = createContext<SetOverlay | null>(null);

/**
 * Stacks overlays above the app in one view tree. React Native's `Modal` is avoided because iOS
 * cannot present a modal, or the camera, while another is open or being dismissed.
 */
export function OverlayHost({ children }: { children: ReactNode }) {
  const [overlays, setOverlays] = useState(new Map<string, ReactNode>());
  const setOverlay = useCallback<SetOverlay>((id, content) => {
    setOverlays(previousOverlays => {
      const nextOverlays = new Map(previousOverlays);
      if (content === null) {
        nextOverlays.delete(id);
      } else {
        nextOverlays.set(id, content);
      }
      return nextOverlays;
    });
  }, []);

  return (
    <OverlayContext.Provider value={setOverlay}>
      <View
        collapsable={false}
        aria-hidden={overlays.size > 0}
        style={styles.app}
      >
        {children}
      </View>
      {Array.from(overlays, ([id, content], index) => (
        <View
          key={id}
          collapsable={false}
          aria-hidden={index < overlays.size - 1}
          style={StyleSheet.absoluteFill}
        >
          {content}
        </View>
      ))}
    </OverlayContext.Provider>
  );
}

export function Portal({ children }: { children: ReactNode }) {
  const id = useId();
  const setOverlay = useContext(OverlayContext);
  if (setOverlay === null) {
    throw new Error('Portal requires a KitProvider');
  }
  useLayoutEffect(() => setOverlay(id, children), [setOverlay, id, children]);
  useLayoutEffect(() => () => setOverlay(id, null), [setOverlay, id]);
  return null;
}

const styles = StyleSheet.create({
  app: { flex: 1 },
});
