.state { width: 100%; margin-top: 16px; }
.badge { width: 46px; border-radius: 14px; font-weight: 700; line-height: 46px; text-align: center; }
.track { margin: 4px 0; border-radius: 3px; background: #e3e9e6; }
.fill { min-width: 6px; height: 6px; border-radius: 3px; }
.status { font-size: 13.5px; font-weight: 600; }
.safe { color: #0a6f4d; }
.safe .fill { background: #0a7f57; }
.safe .badge { background: #e6f4ed; }
.approaching { color: #8a5200; }
.approaching .fill { background: #c77700; }
.approaching .badge { background: #fdf0d9; }
.reached { color: #b3261e; }
.reached .fill { background: #d23b30; }
.reached .badge { background: #fce8e6; }
@media (prefers-color-scheme: dark) {
  .track { background: #2c3338; }
  .state .fill { background: currentColor; }
  .safe { color: #44c391; }
  .safe .badge { background: #163528; }
  .approaching { color: #f5b84f; }
  .approaching .badge { background: #3a2c10; }
  .reached { color: #ff8f85; }
  .reached .badge { background: #42201d; }
}
