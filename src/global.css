@import 'tailwindcss';
@import 'uniwind';

@theme {
  /* React Native selects a weight by font family, so each weight is its own family. */
  --font-normal: 'Inter_400Regular';
  --font-medium: 'Inter_500Medium';
  --font-semibold: 'Inter_600SemiBold';
  --font-bold: 'Inter_700Bold';

  --text-xs: 12px;
  --text-xs--line-height: 16px;
  --text-sm: 13px;
  --text-sm--line-height: 18px;
  --text-md: 14px;
  --text-md--line-height: 20px;
  --text-base: 15px;
  --text-base--line-height: 21px;
  --text-lg: 16px;
  --text-lg--line-height: 22px;
  --text-xl: 22px;
  --text-xl--line-height: 28px;
  --text-2xl: 30px;
  --text-2xl--line-height: 36px;
  --text-3xl: 36px;
  --text-3xl--line-height: 42px;
}

@layer theme {
  :root {
    @variant light {
      --color-background: #f5f5f9;
      --color-card: #ffffff;
      --color-elevated: #ebebf2;
      --color-selected: #ffffff;
      --color-border: #e0e0e9;
      --color-foreground: #16161d;
      --color-primary: #5b3de8;
      --color-on-primary: #ffffff;
      --color-muted: #5f5f70;
      --color-muted-soft: #ebebf2;
      --color-accent: #5234db;
      --color-accent-soft: #eae5ff;
      --color-secondary: #0a6b5f;
      --color-secondary-soft: #d5f5ee;
      --color-success: #136c34;
      --color-success-soft: #daf7e3;
      --color-info: #1a56c4;
      --color-info-soft: #dfebff;
      --color-warning: #8a5200;
      --color-warning-soft: #fff0cc;
      --color-danger: #b42318;
      --color-danger-soft: #ffe4e1;
      --color-tertiary: #a8246b;
      --color-tertiary-soft: #fde3f0;
    }

    @variant dark {
      --color-background: #0b0b0f;
      --color-card: #16161c;
      --color-elevated: #202029;
      --color-selected: #383846;
      --color-border: #2a2a36;
      --color-foreground: #f2f2f7;
      --color-primary: #6a4df4;
      --color-on-primary: #ffffff;
      --color-muted: #a4a4b4;
      --color-muted-soft: #262631;
      --color-accent: #a995ff;
      --color-accent-soft: #2a2545;
      --color-secondary: #5fd0be;
      --color-secondary-soft: #17332f;
      --color-success: #4ade80;
      --color-success-soft: #173322;
      --color-info: #7db0ff;
      --color-info-soft: #1a2a44;
      --color-warning: #fbbf4d;
      --color-warning-soft: #382c14;
      --color-danger: #ff7a72;
      --color-danger-soft: #3d1f1e;
      --color-tertiary: #f58fc6;
      --color-tertiary-soft: #3a2030;
    }
  }
}
