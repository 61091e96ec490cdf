import {
  Children,
  createContext,
  useContext,
  type ReactElement,
  type ReactNode,
} from 'react';
import {
  Text as NativeText,
  StyleSheet,
  type TextProps as NativeTextProps,
} from 'react-native';
import {colors, textVariants, type ColorName, type TextVariant} from '../theme';
import {getFontFamily, hasIndicScript, splitScriptRuns} from '../theme/fonts';

// Devanagari and Telugu stack marks above and below the letter.
const INDIC_EXTRA_LEADING = 3;
const LINE_HEIGHT_RATIO = 1.36;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  /** Announces the text as a heading of this level. */
  headingLevel?: 1 | 2 | 3;
}

const ParentVariantContext = createContext<TextVariant | null>(null);

/** A phone does not fall back between bundled fonts, so each script run names its own. */
function applyScriptFonts(text: string, isBold: boolean): ReactNode {
  return splitScriptRuns(text).map((run, index) =>
    hasIndicScript(run) ? (
      <NativeText key={index} style={{fontFamily: getFontFamily(run, isBold)}}>
        {run}
      </NativeText>
    ) : (
      run
    ),
  );
}

function isIndicText(child: ReactNode): child is string {
  return typeof child === 'string' && hasIndicScript(child);
}

export default function Text({
  variant,
  color,
  align,
  headingLevel,
  style,
  children,
  ...props
}: TextProps): ReactElement {
  const parentVariant = useContext(ParentVariantContext);
  const ownVariant = variant ?? parentVariant ?? 'body';
  const ownColor = color ?? (parentVariant ? undefined : 'ink');
  const {isBold, fontSize: variantFontSize} = textVariants[ownVariant];
  const fontSize = StyleSheet.flatten(style)?.fontSize ?? variantFontSize;
  const lineHeight =
    Math.round(fontSize * LINE_HEIGHT_RATIO) +
    (Children.toArray(children).some(isIndicText) ? INDIC_EXTRA_LEADING : 0);

  return (
    <NativeText
      {...(headingLevel && {role: 'heading', 'aria-level': headingLevel})}
      {...props}
      style={[
        {fontSize, fontFamily: getFontFamily('', isBold)},
        !parentVariant && {lineHeight},
        ownColor && {color: colors[ownColor]},
        align && {textAlign: align},
        styles.text,
        style,
      ]}>
      <ParentVariantContext value={ownVariant}>
        {Children.map(children, child =>
          isIndicText(child) ? applyScriptFonts(child, isBold) : child,
        )}
      </ParentVariantContext>
    </NativeText>
  );
}

const styles = StyleSheet.create({
  text: {flexShrink: 1},
});
