/** Replaces expo-router, and its react-navigation entry, for a screen that has no navigator. */
export const router = {
  push: jest.fn(),
  navigate: jest.fn(),
  back: jest.fn(),
  canGoBack: () => true,
};
export const useLocalSearchParams = jest.fn();
export const navigation = { isFocused: jest.fn(() => true) };
export const useNavigation = () => navigation;
export const useIsFocused = jest.fn(() => true);
export const useFocusEffect = jest.fn();
export const usePreventRemove = jest.fn();
