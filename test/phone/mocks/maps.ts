// Plain views that keep their props, so that a test can read what the system's map was given and fire its events.
jest.mock('react-native-maps', () => {
  const { createElement, useImperativeHandle } = require('react');
  const { View } = require('react-native');
  const animateToRegion = jest.fn();

  function MapView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ animateToRegion }));
    return createElement(View, { testID: 'system-map', ...props });
  }

  return {
    __esModule: true,
    default: MapView,
    Marker: (props) => createElement(View, { testID: 'system-marker', ...props }),
    Polyline: (props) => createElement(View, { testID: 'system-line', ...props }),
    animateToRegion,
  };
});
