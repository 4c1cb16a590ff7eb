title: {fr: Haricots en sauce et sadza, en: Sugar beans and sadza}
aliases: [bhinzi]
summary:
  fr: Haricots marbrés en sauce épaisse à la carotte, souvenir de pensionnat et dîner de semaine.
  en: Speckled beans in a thick carrot gravy, a boarding-school memory and weeknight dinner.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 105
advance:
  hours: 8
  fr: La veille au soir, immergez les haricots rouges dans l’eau.
  en: The evening before, submerge the kidney beans in water.
art: {vessel: calabash, plating: beside, base: ball, sauce: beans caramel, toppings: [carrot]}
ingredients:
  - 230 g kidney_beans | marbrés de préférence | speckled if possible
  - 2 tbsp vegetable_oil
  - 1 onion | haché | chopped
  - 2 carrot | râpées | grated
  - 2 tbsp tomato_paste
  - 2 tsp paprika
  - 280 g maize_flour
  - 1 l water
  - salt
steps:
  - fr: Jetez l’eau de trempage, recouvrez les haricots et faites-les bouillir fort 10 min, puis 1 h à couvert.
    en: Throw out the soaking water, cover the beans afresh and boil hard for 10 min, then for 1 h with a lid.
  - fr: Égouttez-les en gardant le jus et faites-les frire 6 min dans l’huile avec l’oignon, jusqu’à ce que leur peau éclate.
    en: Drain, keeping the liquid, and fry them in the oil with the onion for 6 min, until their skins burst.
  - fr: Ajoutez les carottes, le concentré de tomate, le paprika, du sel et du jus à hauteur. Mijotez 22 min.
    en: Add the carrots, tomato paste, paprika, salt and enough liquid to cover. Simmer for 22 min.
  - fr: Pendant ce temps, menez la farine de maïs et l’eau de la bouillie à la pâte, en 20 min, en ajoutant la farine par poignées.
    en: Meanwhile, take the maize flour and water from porridge to stiff sadza over 20 min, adding the flour in handfuls.
