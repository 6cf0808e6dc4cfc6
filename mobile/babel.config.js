module.exports = (api) => ({
    presets: ['babel-preset-expo'],
    // Jest has no dynamic import. Elsewhere, Paper's plugin leaves out the components that are not used.
    plugins: [api.env('test') ? '@babel/plugin-transform-dynamic-import' : 'react-native-paper/babel']
});
