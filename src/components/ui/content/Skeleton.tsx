import { StyleSheet, View, type DimensionValue } from 'react-native';
import { colors, radii, sizes } from '../../../theme';
import { Column, Divider, Row } from '../base/Flex';
import { Card } from './Card';

interface SkeletonBlockProps {
  width?: DimensionValue;
  height?: number;
}

export function SkeletonBlock({
  width = '100%',
  height = 14,
}: SkeletonBlockProps) {
  return <View style={[styles.block, { width, height }]} />;
}

function RowShape() {
  return (
    <Row gap="md">
      <SkeletonBlock width={40} height={40} />
      <Column gap="sm" fill>
        <SkeletonBlock width="65%" />
        <SkeletonBlock width="40%" height={11} />
      </Column>
    </Row>
  );
}

function CardShape() {
  return (
    <>
      <RowShape />
      <Divider />
      <Row justify="space-between">
        <SkeletonBlock width="28%" height={30} />
        <SkeletonBlock width="28%" height={30} />
        <SkeletonBlock width="28%" height={30} />
      </Row>
    </>
  );
}

function DetailShape() {
  return (
    <>
      <SkeletonBlock width="55%" height={22} />
      <SkeletonBlock />
      <SkeletonBlock />
      <SkeletonBlock width="70%" />
    </>
  );
}

function FieldShape() {
  return (
    <>
      <SkeletonBlock width="35%" />
      <SkeletonBlock height={sizes.input} />
    </>
  );
}

const SHAPES = {
  cards: CardShape,
  rows: RowShape,
  detail: DetailShape,
  form: FieldShape,
};

interface LoadingSkeletonProps {
  variant?: keyof typeof SHAPES;
  count?: number;
}

export function LoadingSkeleton({
  variant = 'cards',
  count = 4,
}: LoadingSkeletonProps) {
  const Shape = SHAPES[variant];
  return (
    <Column accessible role="progressbar" aria-label="Loading" aria-busy>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index}>
          <Shape />
        </Card>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  block: { backgroundColor: colors.track, borderRadius: radii.sm },
});
