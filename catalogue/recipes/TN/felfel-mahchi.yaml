title: {fr: Felfel mahchi, en: Tunisian stuffed peppers}
aliases: [felfel mehchi, فلفل محشي]
summary:
  fr: Longs poivrons bourrés de viande et de persil, poêlés puis mijotés dans la sauce, pour les midis d’été.
  en: Long peppers packed with meat and parsley, fried and then simmered in sauce, for summer lunches.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 60
frequency: sometimes
keeps: 3
freezes: true
goes_with: [tn-slata-tounsia]
starch: {side: dz-baguette, dish: {fr: Felfel mahchi, en: Tunisian stuffed peppers}, alternatives: [ma-pain-rond]}
art: {vessel: plate, plating: beside, base: baguette, sauce: smooth red, toppings: [stuffed_vegetable green]}
ingredients:
  - 700 g green_pepper | longs | long
  - 350 g minced_beef
  - 1 bunch parsley | haché | chopped
  - 1 onion | haché fin | finely chopped
  - 2 egg
  - 3 tbsp breadcrumbs
  - 1 tbsp tabil
  - 3 tbsp tomato_paste
  - 1 tsp harissa optional
  - 3 tbsp olive_oil
  - 400 ml water
  - 300 g baguette for_starch
  - 1 tsp salt
steps:
  - fr: Amalgamez le bœuf haché, le persil, l’oignon, les œufs, la chapelure, le tabil et le sel.
    en: Combine the minced beef, parsley, onion, eggs, breadcrumbs, tabil and salt.
  - fr: Fendez les poivrons d’un côté, videz-les et remplissez-les de farce.
    en: Slit the green peppers down one side, empty them and pack with the stuffing.
  - fr: Poêlez-les 10 min dans l’huile, ouverture dessous d’abord, puis sur toutes les faces.
    en: Fry them in the oil for 10 min, open side down first, then all over.
  - fr: Ajoutez le concentré de tomate et la harissa dilués dans l’eau et laissez mijoter 22 min, jusqu’à ce que la farce soit cuite.
    en: Add the tomato purée and harissa dissolved in the water and simmer for 22 min, until the stuffing is cooked.
  - fr: Servez avec la baguette.
    en: Serve with the baguette.
    for_starch: true
