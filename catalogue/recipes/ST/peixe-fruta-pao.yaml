title: {fr: Poisson grillé et fruit à pain, en: Grilled fish with breadfruit}
aliases: [peixe grelhado com fruta-pão]
summary:
  fr: Thon à l’ail et au citron vert avec un fruit à pain rôti dans les braises, le déjeuner des villages de pêcheurs.
  en: Tuna with garlic and lime and a breadfruit roasted in the embers, lunch in the fishing villages.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 75
frequency: everyday
keeps: 1
art: {vessel: leaf, plating: beside, base: tubers cream, toppings: [fish_steak brown, lime]}
ingredients:
  - 4 slice fresh_tuna
  - 1 breadfruit
  - 4 clove garlic
  - 2 lime
  - 2 bird_chilli optional
  - 3 tbsp vegetable_oil
  - salt
steps:
  - fr: Incisez le fruit à pain en croix et rôtissez-le 1 h dans les braises en le tournant, ou au four préchauffé à 220 °C, jusqu’à ce qu’une lame atteigne le cœur.
    en: Cut a cross in the breadfruit and roast it for 1 h in the embers, turning, or in a preheated oven at 220 °C, until a blade reaches the core.
  - fr: Pendant ce temps, pilez l’ail, les piments et du sel, et ajoutez le jus des citrons verts et l’huile. Faites mariner le thon au frais dans la moitié de cette sauce.
    en: Meanwhile, pound the garlic, chillies and salt, and add the lime juice and oil. Marinate the tuna in the fridge in half of this sauce.
  - fr: Grillez les tranches 3 min par face.
    en: Grill the slices for 3 min a side.
  - fr: Ôtez l’écorce noircie et le cœur du fruit, coupez-le en croissants et servez avec le poisson et la sauce restante.
    en: Remove the blackened rind and core from the breadfruit, cut it into crescents and serve with the fish and the remaining sauce.
