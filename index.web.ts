import './dev/startBrowserApp';
