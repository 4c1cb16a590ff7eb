title: {fr: Ragoût d’igname, en: Yam and beef ragout}
summary:
  fr: Igname et bœuf mijotés à la tomate dans une seule marmite, un dîner de famille.
  en: Yam and beef simmered with tomato in one pot, a family dinner.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 90
frequency: everyday
keeps: 3
art: {vessel: pot, plating: pool, sauce: chunky orange, toppings: [cassava cream, meat, carrot], finish: herbs}
ingredients:
  - 1 kg yam
  - 400 g beef | en cubes | cubed
  - 2 carrot | en rondelles | sliced
  - 2 onion | hachés | chopped
  - 3 tomato | concassées | chopped
  - 1 tbsp tomato_paste
  - 1 bay_leaf
  - 1 stock_cube
  - 2 tbsp vegetable_oil
  - 900 ml water
  - salt
steps:
  - fr: Faites rissoler le bœuf 8 min dans l’huile, puis 6 min encore avec les oignons, les tomates et le concentré de tomate.
    en: Brown the beef in the oil for 8 min, then for 6 min more with the onions, tomatoes and tomato purée.
  - fr: Ajoutez l’eau, le cube et le laurier, couvrez et laissez cuire 40 min à petits bouillons.
    en: Add the water, stock cube and bay leaf, cover and keep at a gentle boil for 40 min.
  - fr: Pelez l’igname, coupez-la en gros cubes et enfoncez-les dans la sauce avec les carottes. Cuisez 25 min.
    en: Peel the yam, cut it into large cubes and push them into the sauce with the carrots. Cook for 25 min.
  - fr: Écrasez quelques morceaux contre la paroi pour lier le jus, puis rectifiez le sel.
    en: Crush a few pieces against the side of the pot to thicken the gravy, then check the salt.
