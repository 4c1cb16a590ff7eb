title: {fr: Hamli, en: Hamli}
summary:
  fr: Blettes et épinards sautés à la tomate et à l’ail, un dîner léger des périodes de jeûne.
  en: Chard and spinach fried with tomato and garlic, a light dinner in fasting seasons.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 30
frequency: everyday
keeps: 2
freezes: true
starch: {side: et-injera-achetee, dish: {fr: Hamli, en: Hamli}, alternatives: [et-injera, et-dabo]}
art: {vessel: plate, plating: beside, base: flatbread, sauce: leafy green, toppings: [tomato, lime yellow]}
ingredients:
  - 500 g chard
  - 300 g spinach
  - 1 onion | haché | chopped
  - 3 tbsp olive_oil
  - 2 tomato | en dés | diced
  - 4 clove garlic | haché | chopped
  - 0.5 lemon
  - 6 injera for_starch
  - salt
steps:
  - fr: Séparez les côtes des blettes et hachez-les ; ciselez le vert avec les épinards.
    en: Cut the stalks from the chard and chop them; shred the leaves with the spinach.
  - fr: Faites revenir l’oignon et les côtes 6 min dans l’huile d’olive, puis les tomates 3 min.
    en: Fry the onion and stalks in the olive oil for 6 min, then the tomatoes for 3 min.
  - fr: Ajoutez les feuilles par poignées, l’ail et du sel, et cuisez 7 min à feu vif, jusqu’à ce qu’elles ne rendent plus d’eau.
    en: Add the leaves by the handful with the garlic and salt, and cook over high heat for 7 min, until their liquid has gone.
  - fr: Acidulez du jus du citron.
    en: Sharpen with the lemon juice.
  - fr: Roulez chaque bouchée dans un morceau d’injera.
    en: Wrap each mouthful in a piece of injera.
    for_starch: true
