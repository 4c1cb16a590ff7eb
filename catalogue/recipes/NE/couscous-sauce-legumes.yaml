title: {fr: Couscous sauce légumes, en: Couscous with goat and vegetable sauce}
summary:
  fr: Du couscous de blé sous une sauce de chèvre et de légumes de saison fraîche, pour recevoir.
  en: Wheat couscous under a sauce of goat and cool-season vegetables, for guests.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 100
festive: true
frequency: sometimes
occasions: [ceremony, eid_fitr]
keeps: 3
freezes: true
goes_with: [ne-lemou-hari]
starch: {side: ma-couscous-nature, dish: {fr: Sauce de chèvre aux légumes, en: Goat and vegetable sauce}, alternatives: [ci-riz-blanc, ne-brabousko-nature, sn-pain]}
art: {vessel: enamel, plating: beside, base: couscous, sauce: chunky rust, toppings: [meat, carrot, cabbage]}
ingredients:
  - 600 g goat | en morceaux | in pieces
  - 3 tbsp peanut_oil
  - 3 onion | émincés | sliced
  - 3 clove garlic | pilé | pounded
  - 4 tomato | concassées | chopped
  - 1 tsp curry_powder
  - 2 bay_leaf
  - 900 ml water | pour la sauce | for the sauce
  - 3 carrot | en bâtons | in sticks
  - 250 g cabbage | en quartiers | in wedges
  - 1 green_pepper | en lanières | in strips
  - 340 g couscous for_starch
  - salt
steps:
  - fr: Faites sauter la chèvre 8 min dans l’huile à feu vif, puis encore 6 min avec les oignons, l’ail, les tomates et le curry.
    en: Fry the goat in the oil over high heat for 8 min, then for 6 min more with the onions, garlic, tomatoes and curry powder.
  - fr: Ajoutez l’eau, le laurier et du sel, couvrez et laissez mijoter 50 min.
    en: Add the water, bay leaves and salt, cover and simmer for 50 min.
  - fr: Enfoncez dans la sauce les carottes, le chou et le poivron et cuisez 25 min, jusqu’à ce que la viande quitte l’os.
    en: Push the carrots, cabbage and green pepper into the sauce and cook for 25 min, until the meat leaves the bone.
  - fr: Pendant ce temps, recouvrez le couscous de son volume d’eau bouillante salée, attendez 7 min sous un couvercle et égrenez-le.
    en: Meanwhile, cover the couscous with its own volume of boiling salted water, wait 7 min with a lid on and fluff it.
    for_starch: true
