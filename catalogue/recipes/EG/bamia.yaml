title: {fr: Tagen bamia, en: Tagen bamia}
aliases: [bamya bel lahma, بامية, طاجن بامية]
summary:
  fr: Petits gombos et agneau confits à la tomate dans un plat de terre, avec du riz, pour le repas de midi.
  en: Baby okra and lamb baked with tomato in a clay pot, with rice, for the midday meal.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 115
frequency: everyday
keeps: 3
freezes: true
goes_with: [eg-salata-baladi]
starch: {side: eg-roz-abyad, dish: {fr: Tagen bamia, en: Tagen bamia}, alternatives: [eg-roz-bil-shareya, eg-pain-baladi]}
art: {vessel: clay, plating: beside, base: rice, sauce: okra red, toppings: [okra, meat, lime]}
ingredients:
  - 500 g boneless_lamb | en cubes | cubed
  - 500 g okra | petits | small
  - 1 onion | haché | chopped
  - 5 tomato | mixées | blended
  - 6 clove garlic | pilées | crushed
  - 2 tsp ground_coriander
  - 1 green_chilli optional
  - 2 tbsp ghee
  - 1 lime
  - 300 g short_grain_rice for_starch
  - salt
steps:
  - fr: Saisissez l’agneau et l’oignon 8 min dans la moitié du ghee, mouillez à hauteur et laissez cuire 45 min.
    en: Sear the lamb and onion in half the ghee for 8 min, add water to cover and cook for 45 min.
  - fr: Taillez le chapeau des gombos en cône, sans les ouvrir. Ajoutez-les avec les tomates, le piment et du sel, et laissez frémir 5 min.
    en: Pare the okra caps into cones without opening the pods. Add with the tomatoes, chilli and salt and simmer for 5 min.
  - fr: Faites roussir l’ail et la coriandre dans le reste du ghee, mêlez au ragoût et enfournez 40 min à 190 °C (four préchauffé) dans un plat en terre. Pressez le citron vert dessus au moment de servir.
    en: Brown the garlic and coriander in the remaining ghee, stir into the stew and bake in a clay dish in a preheated oven at 190 °C for 40 min. Squeeze the lime over as you serve.
  - fr: Pendant ce temps, laissez le riz absorber une fois et demie son volume d’eau salée, 18 min à couvert sur feu doux. Servez-le à côté.
    en: Meanwhile, let the rice absorb one and a half times its volume of salted water, covered, over low heat for 18 min. Serve it alongside.
    for_starch: true
