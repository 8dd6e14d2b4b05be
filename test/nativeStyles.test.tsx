/** Other tests ignore `className`. These resolve it with the runtime that the phone uses. */
import { fireEvent, render, renderCurrentTest, screen } from 'nativewind/test';
import { createRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, TextInput, View } from 'react-native';

import { AppProviders } from '../src/AppProviders';
import { ActionButton } from '../src/components/ActionButton';
import { BasePressable } from '../src/components/BasePressable';
import { BottomSheet } from '../src/components/BottomSheet';
import { ContentCard } from '../src/components/ContentCard';
import { Scoreboard } from '../src/components/Scoreboard';
import { ScreenLayout } from '../src/components/ScreenLayout';
import { TextField } from '../src/components/TextField';
import { ThemedText } from '../src/components/ThemedText';
import { ThemeProvider } from '../src/theme/ThemeProvider';
import {
  COLORS,
  type ColorScheme,
  FONT_FAMILIES,
  RADII,
  SCREEN_PADDING,
  SHADOWS,
  TEXT_SIZES,
} from '../src/theme/tokens';
import tailwindConfig from '../tailwind.config';
import { createTestRuntime } from './createTestRuntime';
import { findClassNames } from './findClassNames';

const CLASS_NAMES = findClassNames('src');

/** `nativewind/test` scans only the rendered element's props, so the safelist adds the rest. */
const config = { ...tailwindConfig, safelist: [...CLASS_NAMES] };

async function renderStyled(element: ReactElement) {
  const runtime = createTestRuntime();
  function Providers({ children }: { children: ReactNode }) {
    return <AppProviders runtime={runtime}>{children}</AppProviders>;
  }
  await render(element, { config, wrapper: Providers });
}

function getStyle(testId: string) {
  return StyleSheet.flatten(
    screen.getByTestId(testId, { includeHiddenElements: true }).props.style,
  );
}

/** Returns the classes that resolve to no style, or to a style with an undefined value. */
async function findUnresolvedClassNames(classNames: string[]) {
  await renderStyled(
    <View>
      {classNames.map((className) => (
        <View key={className} testID={className} className={className.replace(/^active:/, '')} />
      ))}
    </View>,
  );
  return classNames.filter((className) => {
    const values = Object.values(getStyle(className) ?? {});
    return values.length === 0 || values.includes(undefined);
  });
}

describe('the classes in src', () => {
  it('are found in attributes, conditions and constants', () => {
    expect(CLASS_NAMES).toEqual(
      expect.arrayContaining(['px-gutter', 'flex-row-reverse', 'font-score', 'bg-primary-muted']),
    );
  });

  it('all resolve to a native style', async () => {
    expect(await findUnresolvedClassNames(CLASS_NAMES)).toEqual([]);
  });

  it('are reported if unknown or only for the web', async () => {
    const classNames = ['bg-red-500', 'cursor-pointer', 'space-x-2'];

    expect(await findUnresolvedClassNames(classNames)).toEqual(classNames);
  });

  it('use no property or value that the native runtime drops', async () => {
    const { invalid } = await renderCurrentTest({ className: CLASS_NAMES.join(' '), config });

    expect(invalid).toBeUndefined();
  });
});

describe('ThemeProvider', () => {
  function renderSurface(scheme: ColorScheme) {
    return (
      <ThemeProvider scheme={scheme}>
        <ContentCard testID="card" />
      </ThemeProvider>
    );
  }

  it('recolors its subtree when the scheme changes', async () => {
    await renderStyled(renderSurface('light'));

    screen.rerender(renderSurface('dark'));

    expect(getStyle('card').backgroundColor).toBe(COLORS.dark.cardBackground);
  });

  it('overrides the colors only inside a nested provider', async () => {
    await renderStyled(
      <View testID="outside" className="bg-primary">
        <Scoreboard>
          <View testID="inside" className="bg-primary" />
        </Scoreboard>
      </View>,
    );

    expect(getStyle('outside').backgroundColor).toBe(COLORS.light.primary);
    expect(getStyle('inside').backgroundColor).toBe(COLORS.dark.primary);
  });

  it('colors the content of a sheet', async () => {
    await renderStyled(
      <BottomSheet title="Title" onDismiss={jest.fn()}>
        <ContentCard testID="card" />
      </BottomSheet>,
    );

    expect(getStyle('card').backgroundColor).toBe(COLORS.light.cardBackground);
  });
});

describe('ContentCard', () => {
  it('merges its classes with the boxShadow of its style', async () => {
    await renderStyled(<ContentCard testID="card" style={SHADOWS.raised} />);

    expect(getStyle('card')).toMatchObject({
      borderColor: COLORS.light.outline,
      borderRadius: RADII.card,
      boxShadow: SHADOWS.raised.boxShadow,
    });
  });
});

describe('BasePressable', () => {
  it('dims while pressed', async () => {
    await renderStyled(<BasePressable testID="control" onPress={jest.fn()} />);

    fireEvent(screen.getByTestId('control'), 'pressIn');

    expect(getStyle('control').opacity).toBeCloseTo(0.7);
  });

  it('is opaque again after the release', async () => {
    await renderStyled(<BasePressable testID="control" className="grow" onPress={jest.fn()} />);

    fireEvent(screen.getByTestId('control'), 'pressIn');
    fireEvent(screen.getByTestId('control'), 'pressOut');

    expect(getStyle('control').opacity).toBeUndefined();
  });
});

describe('ActionButton', () => {
  it('styles its surface inside the animated view', async () => {
    await renderStyled(<ActionButton label="Start" onPress={jest.fn()} />);

    expect(screen.getByRole('button')).toHaveStyle({
      backgroundColor: COLORS.light.primary,
      boxShadow: SHADOWS.primary.boxShadow,
    });
  });

  it('does not grow outside a row, where Yoga would give it the height of the screen', async () => {
    await renderStyled(<ActionButton label="Start" onPress={jest.fn()} />);

    expect(screen.getByRole('button')).not.toHaveStyle({ flexGrow: 1 });
  });

  it('loses its shadow when it becomes disabled', async () => {
    await renderStyled(<ActionButton label="Start" onPress={jest.fn()} />);

    screen.rerender(<ActionButton disabled label="Start" onPress={jest.fn()} />);

    expect(screen.getByRole('button')).not.toHaveStyle(SHADOWS.primary);
  });
});

describe('ScreenLayout', () => {
  it('pads the content container of its scroll view', async () => {
    await renderStyled(<ScreenLayout>{null}</ScreenLayout>);

    expect(screen.UNSAFE_getByType(ScrollView).props.contentContainerStyle).toMatchObject({
      flexGrow: 1,
      paddingLeft: SCREEN_PADDING,
      paddingRight: SCREEN_PADDING,
    });
  });

  it('forwards scrollRef', async () => {
    const scrollRef = createRef<ScrollView>();

    await renderStyled(<ScreenLayout scrollRef={scrollRef}>{null}</ScreenLayout>);

    expect(scrollRef.current?.scrollTo).toBeDefined();
  });
});

describe('ThemedText', () => {
  it('selects the weight by font family alone', async () => {
    await renderStyled(<ThemedText testID="text" variant="title" />);

    expect(getStyle('text')).toEqual({
      color: COLORS.light.foreground,
      fontFamily: FONT_FAMILIES.bold,
      fontSize: TEXT_SIZES.title.fontSize,
      lineHeight: TEXT_SIZES.title.lineHeight,
    });
  });
});

describe('TextField', () => {
  it('has the body font and the theme colors', async () => {
    await renderStyled(<TextField testID="field" label="Name" onChangeText={jest.fn()} />);

    expect(getStyle('field')).toMatchObject({
      backgroundColor: COLORS.light.mutedBackground,
      color: COLORS.light.foreground,
      fontFamily: FONT_FAMILIES.regular,
      fontSize: TEXT_SIZES.body.fontSize,
    });
  });

  it('forwards its ref', async () => {
    const ref = createRef<TextInput>();

    await renderStyled(<TextField ref={ref} label="Name" onChangeText={jest.fn()} />);

    expect(ref.current).toBeInstanceOf(TextInput);
  });
});
