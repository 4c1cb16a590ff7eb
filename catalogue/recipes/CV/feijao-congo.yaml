title: {fr: Feijão congo, en: Feijão congo}
aliases: [fixon kongu]
summary:
  fr: Pois d’Angole mijotés au potiron et servis à midi avec du riz, ici sans le porc salé des jours fastes.
  en: Pigeon peas stewed with pumpkin and served with rice at midday, here without the salt pork of richer days.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 100
frequency: everyday
keeps: 3
freezes: true
starch: {side: ci-riz-blanc, dish: {fr: Feijão congo, en: Feijão congo}, alternatives: [cv-xerem-nature]}
advance:
  hours: 8
  fr: Faites gonfler les pois d’Angole dans de l’eau froide.
  en: Let the pigeon peas swell in cold water.
art: {vessel: clay, plating: beside, base: rice, sauce: beans khaki, toppings: [pumpkin], finish: herbs}
ingredients:
  - 220 g pigeon_peas
  - 3 tbsp olive_oil
  - 1 onion | haché | chopped
  - 3 clove garlic | haché | chopped
  - 2 tomato | concassées | chopped
  - 1 bay_leaf
  - 350 g pumpkin | en cubes | cubed
  - 300 g rice for_starch
  - 3 tbsp fresh_coriander optional | hachée | chopped
  - salt
steps:
  - fr: Changez l’eau des pois, faites-les bouillir vivement 10 min et laissez-les cuire 40 min de plus à feu doux.
    en: Change the peas’ water, boil them hard for 10 min and let them cook for 40 min more on low heat.
  - fr: Faites revenir l’oignon, l’ail, les tomates et le laurier 8 min dans l’huile d’olive.
    en: Fry the onion, garlic, tomatoes and bay leaf in the olive oil for 8 min.
  - fr: Ajoutez les pois, le potiron, du sel et de l’eau de cuisson à hauteur ; mijotez 25 min.
    en: Add the peas, pumpkin, salt and cooking water to cover; simmer for 25 min.
  - fr: Pendant ce temps, cuisez le riz 12 min à l’eau bouillante salée et égouttez-le.
    en: Meanwhile, cook the rice in boiling salted water for 12 min and drain it.
    for_starch: true
  - fr: Parsemez les pois de coriandre en servant.
    en: Scatter the coriander over the pigeon peas as you serve.
