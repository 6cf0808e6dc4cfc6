body {
    display: flex;
    flex-direction: column;
}

#root {
    flex: 1;
    min-height: 0;
}

#demo,
#demo > * {
    display: flex;
    align-items: center;
    column-gap: 5px;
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

#demo :is(button, select) {
    min-width: 0;
    height: 44px;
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

#demo :is(button, select):is(:hover, :active) {
    background: #404040;
}
