import './build';
