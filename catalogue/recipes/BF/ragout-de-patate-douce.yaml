title: {fr: Ragoût de patate douce, en: Sweet potato ragout}
summary:
  fr: Patates douces mijotées à la tomate et au soumbala, un dîner d’après récolte, ici sans viande.
  en: Sweet potatoes simmered with tomato and soumbala, a dinner for after the harvest, here without meat.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 40
frequency: everyday
keeps: 3
art: {vessel: pot, plating: pool, sauce: chunky rust, toppings: [potato, cabbage, chilli green]}
ingredients:
  - 1.3 kg sweet_potato | pelées, en cubes | peeled and cubed
  - 2 onion | émincés | sliced
  - 3 tomato | concassées | chopped
  - 150 g cabbage | émincé | shredded
  - 1 tbsp soumbala
  - 2 green_chilli optional
  - 3 tbsp vegetable_oil
  - 500 ml water
  - salt
steps:
  - fr: Saisissez les oignons et les tomates 5 min dans l’huile avec le soumbala écrasé.
    en: Fry the onions and tomatoes briskly in the oil for 5 min with the crushed locust beans.
  - fr: Ajoutez les patates douces, l’eau et du sel, puis le chou et les piments entiers par-dessus.
    en: Add the sweet potatoes, water and salt, then the cabbage and whole chillies on top.
  - fr: Portez à ébullition, couvrez et cuisez 15 min à feu moyen, jusqu’à ce que les cubes soient tendres. Ne remuez pas, pour les garder entiers.
    en: Bring to the boil, cover and cook over medium heat for 15 min, until the cubes are tender. Do not stir, so that they stay whole.
  - fr: Découvrez et faites réduire 3 min en secouant la marmite.
    en: Uncover and reduce for 3 min, shaking the pot.
