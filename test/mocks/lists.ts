// FlashList ships as ES modules, which Jest does not transform, so FlatList stands in for it.
jest.mock('@shopify/flash-list', () => ({ FlashList: require('react-native').FlatList }));
