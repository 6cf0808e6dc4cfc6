body {
    display: flex;
    flex-direction: column;
}

#root {
    flex: 1;
    min-height: 0;
}

#demo,
#demo > *,
#demo label {
    display: flex;
    align-items: center;
    column-gap: 2px;
    min-width: 0;
}

#demo {
    flex-wrap: wrap;
    justify-content: space-between;
    padding: 0 15px;
    background: #141414;
    color: #d4d4d4;
    font:
        14px 'Inter Variable',
        sans-serif;
    white-space: nowrap;
}

#demo :is(a, button, select) {
    min-width: 0;
    height: 44px;
    align-content: center;
    padding: 0 10px;
    border: 0;
    background: #141414;
    color: white;
    font: inherit;
    font-weight: 500;
    cursor: pointer;
}

#demo button {
    text-decoration: underline;
    text-underline-offset: 4px;
}

#demo :is(a, button, select):is(:hover, :active) {
    background: #404040;
}

#demo + dialog {
    max-width: min(480px, 80vw);
    padding: 20px;
    border: 0;
    border-radius: 15px;
    font:
        16px/1.5 'Inter Variable',
        sans-serif;
    overflow-wrap: anywhere;
    white-space: pre-wrap;
}

#demo + dialog button {
    min-height: 44px;
    margin-top: 15px;
    padding: 0 20px;
    font: inherit;
}
