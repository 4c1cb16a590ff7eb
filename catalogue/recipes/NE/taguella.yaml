title: {fr: Taguella de l’Aïr, en: Aïr taguella}
aliases: [tagella, pain de sable]
summary:
  fr: Galette touarègue émiettée dans une sauce de chèvre, cuite au bivouac sous la braise et ici à la poêle.
  en: Tuareg bread crumbled into goat sauce, baked under embers at camp and here in a pan.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 100
frequency: regional
keeps: 2
art: {vessel: enamel, plating: beside, base: loaf tan, sauce: chunky rust, toppings: [meat]}
ingredients:
  - 380 g wholemeal_flour
  - 240 ml water | pour la galette | for the bread
  - 500 g goat | en petits morceaux | in small pieces
  - 2 onion | hachés | chopped
  - 3 tbsp tomato_paste
  - 1 tsp cumin
  - 3 tbsp ghee
  - 1 tsp salt | pour la galette | for the dough
  - 0.75 tsp salt | pour la sauce | for the sauce
steps:
  - fr: Saisissez la chèvre et les oignons dans la moitié du ghee. Ajoutez le concentré de tomate, le cumin, du sel et de l’eau pour dépasser la viande de deux doigts. Laissez mijoter 1 h 10 à couvert, jusqu’à ce qu’elle soit tendre.
    en: Sear the goat and onions in half the ghee. Add the tomato purée, cumin, salt and water to come two fingers above the meat. Simmer, covered, for 1 h 10, until tender.
  - fr: Pendant ce temps, pétrissez 15 min la farine complète avec l’eau mesurée et du sel. Aplatissez-la sur l’épaisseur d’un pouce et cuisez-la dans une poêle en fonte couverte, 18 min par face à feu doux.
    en: Meanwhile, knead the wholemeal flour with the measured water and salt for 15 min. Flatten it to a thumb’s thickness and cook in a covered cast-iron pan over low heat for 18 min a side.
  - fr: Quand la galette sonne creux, grattez les parties brûlées et laissez-la tiédir sous un linge.
    en: When the bread sounds hollow, scrape off any burnt patches and let it cool a little under a cloth.
  - fr: Brisez-la en menus morceaux dans le plat, noyez de sauce et du reste de ghee et laissez boire 5 min.
    en: Break it into small bits in the dish, drench with the sauce and remaining ghee and let it soak for 5 min.
