.desk,
.idle {
  flex: 1;
  display: flex;
  justify-content: center;
  margin: 0;
  color: #e0e3e1;
  font:
    14px system-ui,
    sans-serif;
}
.idle {
  align-items: center;
  background: #000;
}
.desk {
  flex-wrap: wrap;
  gap: 32px;
  padding: 16px;
  overflow: auto;
  background: #3f4946;
}
.desk iframe {
  width: 390px;
  height: min(844px, 100vh - 48px);
  border: 8px solid #191c1b;
  border-radius: 32px;
  background: #000;
}
.desk aside {
  width: 440px;
}
.desk section {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin-bottom: 12px;
  padding: 16px;
  border-radius: 16px;
  background: #191c1b;
}
.desk h2,
.desk p,
.desk article {
  width: 100%;
  margin: 0;
  font-size: 14px;
}
.desk label {
  width: 48%;
  accent-color: #59dbc1;
}
.desk button {
  padding: 8px 14px;
  border: 0;
  border-radius: 16px;
  background: #334b45;
  color: #cde8e0;
  font: inherit;
  cursor: pointer;
}
.desk button:disabled {
  opacity: 0.4;
  cursor: default;
}
.desk article {
  border-radius: 16px;
  background: #334b45;
}
.desk .notice {
  display: grid;
  width: 100%;
  text-align: left;
}
