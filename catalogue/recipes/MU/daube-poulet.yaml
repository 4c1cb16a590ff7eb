title: {fr: Daube de poulet, en: Mauritian chicken daube}
aliases: [ladob poul]
summary:
  fr: Poulet roussi puis mijoté à la tomate avec pommes de terre et petits pois, le plat créole des familles.
  en: Chicken browned, then stewed in tomato with potatoes and peas, a Creole family dish.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 60
frequency: everyday
keeps: 3
goes_with: [mu-achard-legumes]
starch: {side: mu-pain-maison, dish: {fr: Daube de poulet, en: Mauritian chicken daube}, alternatives: [mu-riz-blanc]}
art: {vessel: pot, plating: pool, sauce: smooth rust, toppings: [drumstick, potato, peas]}
ingredients:
  - 800 g chicken | découpé | jointed
  - 5 potato | en quartiers | quartered
  - 150 g peas
  - 4 tomato | concassées | chopped
  - 1 onion | émincé | sliced
  - 15 g ginger | écrasé | crushed
  - 4 sprig thyme
  - 3 cloves
  - 2 tbsp vegetable_oil
  - 350 ml water
  - 2 bread_roll for_starch
  - salt
steps:
  - fr: Faites bien roussir le poulet salé et les pommes de terre dans l’huile, 12 min.
    en: Brown the salted chicken and the potatoes thoroughly in the oil for 12 min.
  - fr: Ajoutez l’oignon, le gingembre, le thym et le girofle, puis les tomates au bout de 3 min.
    en: Add the onion, ginger, thyme and cloves, then the tomatoes after 3 min.
  - fr: Versez l’eau et laissez cuire à couvert 25 min à feu doux ; ajoutez les petits pois et réduisez 8 min, jusqu’à ce que le poulet soit cuit à l’os.
    en: Pour in the water and cook, covered, for 25 min over low heat; add the peas and reduce for 8 min, until the chicken is cooked to the bone.
  - fr: Partagez les petits pains pour finir la sauce.
    en: Share the bread rolls to finish the sauce.
    for_starch: true
