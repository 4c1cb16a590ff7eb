title: {fr: Taktouka, en: Taktouka}
aliases: [tektouta, salade de poivrons et tomates, تكتوكة]
summary:
  fr: Poivrons grillés mijotés dans la tomate, l’entrée qui accompagne grillades et fritures.
  en: Charred peppers simmered in tomato, the starter that goes with grills and fried food.
type: starter
servings: 4
minutes: 45
frequency: everyday
keeps: 3
freezes: true
art: {vessel: plate, plating: pool, sauce: chunky red, toppings: [pepper green], finish: herbs}
ingredients:
  - 3 green_pepper
  - 5 tomato | pelées, en dés | peeled and diced
  - 3 clove garlic | haché | chopped
  - 0.5 bunch parsley | haché | chopped
  - 2 tsp paprika
  - 1 tsp cumin
  - 3 tbsp olive_oil
  - salt
steps:
  - fr: Brûlez la peau des poivrons 10 min sur la flamme, puis enfermez-les 10 min dans un bol couvert.
    en: Char the skins of the green peppers over a flame for 10 min, then leave them in a covered bowl for 10 min.
  - fr: Pendant ce temps, cuisez les tomates 15 min à la poêle avec l’huile, l’ail, le persil, le paprika, le cumin et du sel.
    en: Meanwhile, cook the tomatoes in a frying pan for 15 min with the oil, garlic, parsley, paprika, cumin and salt.
  - fr: Pelez et épépinez les poivrons, taillez-les en petits carrés et ajoutez-les.
    en: Peel and seed the peppers, cut into small squares and add them.
  - fr: Remuez encore 10 min, jusqu’à ce que la cuillère laisse une trace nette. Laissez tiédir.
    en: Stir for 10 min more, until the spoon leaves a clean trail. Let it cool a little.
