// react-native-web reports a `fontScale` of 1, and drops the props that limit text scaling.
import {Dimensions, type TextProps} from 'react-native';

type ScalingProps = Pick<TextProps, 'allowFontScaling' | 'maxFontSizeMultiplier'>;

interface Fiber {
  memoizedProps: ScalingProps;
  return: Fiber;
}

const TEXT_SELECTOR = ".phone :is([style*='font-size'], input, textarea)";
const SCALED_PROPERTIES = ['font-size', 'line-height'];

/** Reads the props of the `Text` or `TextInput` that rendered `element` from React's fiber tree. */
function getScalingProps(element: HTMLElement): ScalingProps {
  const [, hostFiber] = Object.entries(element).find(([key]) =>
    key.startsWith('__reactFiber$'),
  ) as [string, Fiber];
  let fiber = hostFiber.return;
  while (!('style' in fiber.memoizedProps)) {
    fiber = fiber.return;
  }
  return fiber.memoizedProps;
}

/** Sets the custom properties that phone.css applies in place of the element's own values. */
function scaleText(element: HTMLElement, fontScale: number): void {
  const {allowFontScaling = true, maxFontSizeMultiplier} = getScalingProps(element);
  const scale = allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier ?? fontScale) : 1;
  for (const property of SCALED_PROPERTIES) {
    element.style.removeProperty(`--scaled-${property}`);
    if (scale !== 1) {
      const value = getComputedStyle(element).getPropertyValue(property);
      element.style.setProperty(`--scaled-${property}`, `calc(${value} * ${scale})`);
    }
  }
}

/** Returns a function that scales the preview's text as a phone's font size setting does. */
export function createFontScaleControl(): (fontScale: number) => void {
  let currentFontScale = 1;

  function scaleAllText(): void {
    for (const element of document.querySelectorAll<HTMLElement>(TEXT_SELECTOR)) {
      scaleText(element, currentFontScale);
    }
  }

  const observer = new MutationObserver(scaleAllText);
  // This listener runs before the app's own.
  Dimensions.addEventListener('change', dimensions => {
    dimensions.window.fontScale = currentFontScale;
  });

  return fontScale => {
    currentFontScale = fontScale;
    observer.disconnect();
    if (fontScale !== 1) {
      observer.observe(document.body, {subtree: true, childList: true});
    }
    scaleAllText();
    window.visualViewport?.dispatchEvent(new Event('resize'));
  };
}
