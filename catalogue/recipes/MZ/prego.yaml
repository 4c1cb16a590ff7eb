title: {fr: Prego no pão, en: Prego roll}
aliases: [prego]
summary:
  fr: Steak martelé d’ail et de piri-piri dans un petit pain imbibé de jus, le repas sur le pouce des cafés de Maputo.
  en: Steak hammered with garlic and piri-piri in a juice-soaked roll, the quick meal of Maputo cafés.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 25
frequency: sometimes
keeps: 0
art: {vessel: board, plating: pile, toppings: [sandwich, onion, chilli]}
ingredients:
  - 4 slice beef_steak
  - 5 clove garlic
  - 2 bird_chilli optional
  - 1 lemon
  - 1 onion | haché | chopped
  - 30 g butter
  - 4 bread_roll
  - salt
steps:
  - fr: Parsemez les steaks d’ail et de piments hachés et martelez-les pour les y incruster. Salez et laissez 10 min.
    en: Scatter the chopped garlic and chillies over the steaks and pound them in. Salt and leave for 10 min.
  - fr: Faites dorer l’oignon 5 min dans le beurre, puis saisissez la viande 1 min de chaque côté.
    en: Brown the onion in the butter for 5 min, then sear the meat for 1 min on each side.
  - fr: Déglacez au jus de citron et essuyez la poêle avec l’intérieur des petits pains.
    en: Deglaze with the lemon juice and wipe the pan with the insides of the bread rolls.
  - fr: Refermez-les sur la viande et l’oignon.
    en: Close them over the meat and onion.
