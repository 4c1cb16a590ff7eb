title: {fr: Mukeke en sauce, en: Mukeke in tomato sauce}
aliases: [umukeke]
summary:
  fr: Tronçons de poisson dorés puis finis dans la tomate, la façon de Rumonge, avec la pâte de manioc.
  en: Pieces of fish browned and then finished in tomato, as in Rumonge, with cassava paste.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 45
frequency: sometimes
keeps: 2
freezes: true
goes_with: [ke-terere]
starch: {side: rw-ubugali, dish: {fr: Mukeke en sauce, en: Mukeke in tomato sauce}, alternatives: [tz-wali-mweupe, cm-baton-de-manioc]}
art: {vessel: clay, plating: beside, base: ball beige, sauce: smooth red orange, toppings: [fish_steak, onion]}
ingredients:
  - 800 g mackerel | vidés, à défaut de mukeke | gutted, in place of mukeke
  - 3 tbsp palm_oil
  - 2 onion | émincés | sliced
  - 2 clove garlic | écrasé | crushed
  - 5 tomato | râpées | grated
  - 250 ml water
  - 1 bird_chilli optional
  - 800 ml water for_starch | pour l’ubugali | for the ubugali
  - 320 g cassava_flour for_starch
  - salt
steps:
  - fr: Coupez les maquereaux en tronçons, salez-les et dorez-les 3 min par face dans l’huile de palme. Mettez-les sur une assiette.
    en: Cut the mackerel into lengths, salt them and brown in the palm oil for 3 min a side. Move them to a plate.
  - fr: Dans la même huile, cuisez les oignons, l’ail et les tomates 10 min, puis ajoutez l’eau et le piment entier.
    en: In the same oil, cook the onions, garlic and tomatoes for 10 min, then add the water and whole chilli.
  - fr: Remettez le poisson et laissez frémir 10 min, en inclinant la casserole plutôt qu’en remuant.
    en: Return the fish and simmer for 10 min, tilting the pan instead of stirring.
  - fr: Pendant ce temps, tournez vigoureusement la farine de manioc dans l’eau bouillante, 8 min à feu doux, et dressez-la en boule.
    en: Meanwhile, stir the cassava flour vigorously in the boiling water for 8 min on low heat, and dish it up as a ball.
    for_starch: true
