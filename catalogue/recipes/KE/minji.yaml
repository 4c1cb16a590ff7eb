title: {fr: Minji, en: Minji}
aliases: [minji stew, minji na waru]
summary:
  fr: Petits pois frais mijotés avec des pommes de terre, le ragoût familial des hautes terres du centre.
  en: Garden peas stewed with potatoes, the family stew of the central highlands.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 40
frequency: everyday
keeps: 3
starch: {side: ke-chapati-nature, dish: {fr: Minji, en: Minji}, alternatives: [tz-wali-mweupe]}
art: {vessel: plate, plating: beside, base: chapati, sauce: chunky orange, toppings: [peas, potato, carrot]}
ingredients:
  - 1 onion | haché | chopped
  - 1.5 tbsp vegetable_oil
  - 2 tomato | râpées | grated
  - 1 tsp cumin
  - 2 potato | en petits dés | finely diced
  - 1 carrot | en petits dés | finely diced
  - 450 g peas
  - 400 ml water
  - 4 chapati for_starch
  - salt
steps:
  - fr: Passez l’oignon 3 min dans l’huile, puis les tomates et le cumin 3 min.
    en: Fry the onion in the oil for 3 min, then add the tomatoes and cumin and cook for 3 min.
  - fr: Ajoutez les pommes de terre, la carotte, les petits pois, l’eau et du sel.
    en: Add the potatoes, carrot, peas, water and salt.
  - fr: Faites bouillir 16 min à couvert, jusqu’à ce que les dés commencent à fondre.
    en: Boil, covered, for 16 min, until the potatoes start to break up.
  - fr: Pendant ce temps, tiédissez les chapatis à la poêle.
    en: Meanwhile, warm the chapatis through in a pan.
    for_starch: true
