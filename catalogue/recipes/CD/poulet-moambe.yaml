title: {fr: Poulet à la moambe, en: Moambe chicken}
aliases: [moambe, soso ya mosaka, mwambe]
summary:
  fr: Poulet mijoté dans la crème de noix de palme, le plat national que l’on sert le dimanche avec riz et plantain.
  en: Chicken simmered in palm nut cream, the national dish, served on Sundays with rice and plantain.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 85
festive: true
frequency: sometimes
occasions: [christmas, ceremony]
keeps: 3
freezes: true
starch: {side: ci-riz-blanc, dish: {fr: Poulet à la moambe, en: Moambe chicken}, alternatives: [cd-fufu-mais-manioc, cd-chikwangue, cm-plantains-bouillis]}
art: {vessel: clay, plating: beside, base: rice, sauce: smooth rust orange, toppings: [drumstick, plantain, chilli]}
ingredients:
  - 1.5 kg chicken | découpé | jointed
  - 400 g palm_nut_pulp
  - 2 onion
  - 2 tomato
  - 4 clove garlic
  - 2 bay_leaf
  - 0.5 tsp nutmeg
  - 1 scotch_bonnet optional
  - 1 tbsp vegetable_oil
  - 600 ml water
  - 380 g rice for_starch
  - 2 ripe_plantain for_starch
  - salt
steps:
  - fr: Frottez le poulet de sel, de muscade et d’ail pilé, puis faites-le dorer 12 min dans l’huile, peau dessous pour commencer.
    en: Rub the chicken with salt, the nutmeg and pounded garlic, then brown it in the oil for 12 min, starting skin down.
  - fr: Ajoutez les oignons et les tomates hachés et laissez-les fondre 6 min.
    en: Add the chopped onions and tomatoes and let them soften for 6 min.
  - fr: Versez la pulpe de noix de palme et l’eau, avec le laurier et le piment entier. Laissez mijoter 50 min à demi couvert, jusqu’à ce qu’un cercle rouge borde la sauce et que le jus du poulet soit clair.
    en: Pour in the palm nut pulp and water, with the bay leaves and whole Scotch bonnet. Simmer half covered for 50 min, until a red ring edges the sauce and the chicken juices run clear.
  - fr: Pendant ce temps, cuisez le riz 18 min à couvert dans deux fois son volume d’eau salée. Faites bouillir à part les plantains pelés, en tronçons, jusqu’à ce qu’ils soient tendres. Servez-les avec la moambe.
    en: Meanwhile, cook the rice, covered, for 18 min in twice its volume of salted water. Boil the peeled plantains separately, in chunks, until tender. Serve both with the moambe.
    for_starch: true
  - fr: Dégraissez un peu la moambe avant de servir.
    en: Skim a little fat from the moambe before serving.
