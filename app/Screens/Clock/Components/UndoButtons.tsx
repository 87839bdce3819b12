import { Icon, type IconName } from '@Components/Icon';
import { Touchable } from '@Components/Touchable';
import { METRICS, RADIUS, SPACE } from '@Constants/Theme';
import { themedStyles } from '@Hooks/useTheme';
import { redoChange, undoChange } from '@Store/actions/planActions';
import { type UndoStep, usePlanStore } from '@Store/planStore';
import type { ReactNode } from 'react';
import { View } from 'react-native';

/** In the top left corner that the round dial leaves free. */
export function UndoButtons(): ReactNode {
  const styles = useStyles();
  const undoStep = usePlanStore((state) => state.undoSteps.at(-1));
  const redoStep = usePlanStore((state) => state.redoSteps.at(-1));
  if (!undoStep && !redoStep) return null;
  return (
    <View style={styles.corner}>
      {/* Dimmed rather than removed after the last step, so that Redo never slides under a tap. */}
      <StepButton icon="return-up-back" verb="Undo" step={undoStep} onPress={undoChange} />
      {redoStep && (
        <StepButton icon="return-up-forward" verb="Redo" step={redoStep} onPress={redoChange} />
      )}
    </View>
  );
}

interface StepButtonProps {
  icon: IconName;
  verb: string;
  step: UndoStep | undefined;
  onPress: () => void;
}

function StepButton({ icon, verb, step, onPress }: StepButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={`${verb} last change`}
      accessibilityHint={step?.message}
      disabled={!step}
      onPress={onPress}
      style={styles.target}
    >
      <View style={styles.disc}>
        <Icon name={icon} />
      </View>
    </Touchable>
  );
}

const DISC = METRICS.touch - SPACE.md;

const useStyles = themedStyles((theme) => ({
  corner: {
    position: 'absolute',
    top: -SPACE.xs,
    left: SPACE.xs,
    flexDirection: 'row',
    pointerEvents: 'box-none',
  },
  // On Android the dial would take the touches of a view with no drawn background; a radius is one.
  target: { alignItems: 'center', borderRadius: RADIUS.pill },
  disc: {
    width: DISC,
    height: DISC,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: theme.card,
  },
}));
