title: {fr: Widjila, en: Widjila}
aliases: [wudjila, wijila]
summary:
  fr: Petits pains à la vapeur de Tombouctou, trempés dans une sauce de bœuf à la cannelle les jours de fête.
  en: Timbuktu’s steamed buns, dipped in a cinnamon beef sauce on feast days.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 130
festive: true
art: {vessel: clay, plating: beside, base: ball white, sauce: smooth rust, toppings: [meat]}
ingredients:
  - 380 g wheat_flour
  - 1.5 tsp dried_yeast
  - 230 ml water | tiède, pour la pâte | lukewarm, for the dough
  - 500 g beef | en cubes | cubed
  - 3 tbsp vegetable_oil
  - 3 onion | hachés | chopped
  - 4 tomato | mixées | puréed
  - 3 clove garlic | pilé | pounded
  - 1 tsp cumin
  - 1 cinnamon_stick
  - 2 bay_leaf
  - salt
steps:
  - fr: Pétrissez la farine avec la levure, l’eau et du sel 10 min. Couvrez et laissez doubler 1 h.
    en: Knead the flour with the yeast, water and salt for 10 min. Cover and leave to double for 1 h.
  - fr: Pendant ce temps, dorez le bœuf et les oignons 12 min dans l’huile. Ajoutez les tomates, l’ail, le cumin, la cannelle, le laurier, du sel et de l’eau à hauteur ; laissez mijoter 1 h 15 à couvert.
    en: Meanwhile, brown the beef and onions in the oil for 12 min. Add the tomatoes, garlic, cumin, cinnamon, bay leaves, salt and water to cover; simmer under a lid for 1 h 15.
  - fr: Façonnez des boules de pâte de la taille d’un œuf et laissez-les regonfler 15 min.
    en: Shape the dough into egg-sized balls and let them puff again for 15 min.
  - fr: Espacez-les dans un panier vapeur huilé et cuisez 20 min sans soulever le couvercle ; elles doivent rebondir sous le doigt.
    en: Space them in an oiled steamer and cook for 20 min without lifting the lid; they should spring back when pressed.
  - fr: Servez les pains brûlants autour de la sauce.
    en: Serve the buns piping hot around the sauce.
