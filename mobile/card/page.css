html,
body,
#root {
    height: 100%;
}
body {
    margin: 0;
    overflow: hidden;
    background: #fff;
    -webkit-tap-highlight-color: transparent;
}
#root {
    display: flex;
}
[role='button']:active,
[role='radio']:active,
[role='checkbox']:active {
    opacity: 0.6;
}
/* What early.ts marks: stars fill, and a button stays pressed. */
[data-early='radio'] path {
    fill: currentColor;
}
[data-early='button'] {
    opacity: 0.6;
}
.spinner {
    flex: none;
    width: 14px;
    height: 14px;
    border: 3px solid;
    border-right-color: transparent;
    border-radius: 50%;
    animation: turn 0.8s linear infinite;
}
@keyframes turn {
    to {
        transform: rotate(1turn);
    }
}
