title: {fr: Porc braisé et plantains, en: Grilled pork with plantain}
aliases: [porc braisé camerounais]
summary:
  fr: Travers précuits aux épices puis saisis sur la braise, à partager le soir dans les bars de Yaoundé.
  en: Ribs simmered with spices then seared over coals, shared in the evening in Yaoundé’s bars.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 75
frequency: sometimes
keeps: 2
goes_with: [cm-sauce-piment]
art: {vessel: board, plating: pile, sauce: smooth red, toppings: [chop, whole_plantain, onion]}
ingredients:
  - 900 g pork_ribs
  - 4 ripe_plantain | fermes | firm
  - 2 onion
  - 4 clove garlic
  - 25 g ginger
  - 3 calabash_nutmeg
  - 1 tsp aniseed
  - 1 tbsp vegetable_oil
  - 2 tsp chilli_paste optional
  - salt
steps:
  - fr: Réduisez en pâte l’ail, le gingembre, le pèbè, l’anis et la moitié des oignons.
    en: Make a paste of the garlic, ginger, calabash nutmeg, aniseed and half the onions.
  - fr: Séparez les travers de porc et cuisez-les 35 min à couvert et à feu doux avec cette pâte, du sel et un fond d’eau.
    en: Separate the pork ribs and cook them covered for 35 min over low heat with this paste, salt and a little water.
  - fr: Sortez la viande, faites réduire le jus 5 min et ajoutez-y l’huile.
    en: Lift out the meat, reduce the juices for 5 min and stir in the oil.
  - fr: Faites griller le porc et les plantains pelés 15 min, en les retournant et en laquant la viande de son jus.
    en: Put the pork and peeled plantains on the grill for 15 min, turning them and glazing the meat with its juices.
  - fr: Servez sur une planche avec le reste d’oignon cru et la purée de piment.
    en: Serve on a board with the remaining onion, raw, and the chilli paste.
