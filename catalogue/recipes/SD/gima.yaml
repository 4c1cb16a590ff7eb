title: {fr: Gima, en: Gima}
aliases: [geema, qeema soudanaise, قيمة]
summary:
  fr: Dés de pommes de terre frits mêlés de viande hachée, un plat des plateaux de mariage et des dîners rapides.
  en: Fried potato dice tossed with mince, a dish for wedding trays and quick dinners.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 50
frequency: everyday
occasions: [ceremony]
keeps: 2
goes_with: [sd-salata-aswad]
starch: {side: eg-pain-baladi, dish: {fr: Gima, en: Gima}, alternatives: [et-dabo, eg-roz-abyad]}
art: {vessel: plate, plating: pool, sauce: minced brown, toppings: [fruit_cubes gold], finish: herbs}
ingredients:
  - 800 g potato | en dés de 1 cm | in 1 cm dice
  - 350 g minced_beef
  - 1 onion | haché | chopped
  - 3 clove garlic | pilées | crushed
  - 1 tbsp tomato_paste
  - 0.5 tsp cinnamon
  - 150 ml water
  - 500 ml vegetable_oil for_frying
  - 2 pita for_starch
  - salt
steps:
  - fr: Faites revenir le bœuf haché et l’oignon 8 min dans un filet d’huile. Ajoutez le concentré de tomate, la cannelle, l’eau et du sel, et laissez mijoter 10 min.
    en: Fry the minced beef and onion in a trickle of the oil for 8 min. Add the tomato purée, cinnamon, water and salt and simmer for 10 min.
  - fr: Pendant ce temps, dorez les pommes de terre 9 min par fournée dans l’huile à 180 °C. Égouttez bien.
    en: Meanwhile, fry the potatoes golden in the oil at 180 °C for 9 min per batch. Drain well.
  - fr: Versez-les sur la viande avec l’ail et faites sauter 2 min.
    en: Tip them onto the meat with the garlic and toss for 2 min.
  - fr: Servez avant que les pommes de terre ne ramollissent.
    en: Serve before the potatoes soften.
  - fr: Présentez les pains pita à côté.
    en: Serve the pittas alongside.
    for_starch: true
