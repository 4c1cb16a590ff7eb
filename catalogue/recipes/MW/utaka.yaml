title: {fr: Utaka frits, en: Fried utaka}
aliases: [utaka, nsomba zokazinga]
summary:
  fr: Petits poissons du lac frits entiers, ici des sardines, avec une sauce tomate à part pour le nsima.
  en: Small lake fish fried whole, sardines here, with a tomato gravy on the side for the nsima.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 45
frequency: sometimes
keeps: 1
goes_with: [mw-therere]
starch: {side: mw-nsima, dish: {fr: Utaka frits, en: Fried utaka}, alternatives: [mw-kondowole-nature]}
art: {vessel: enamel, plating: beside, base: ball, sauce: smooth red, toppings: [small_fish gold]}
ingredients:
  - 700 g sardine | à défaut d’utaka | in place of utaka
  - 1 tsp salt
  - 5 tbsp vegetable_oil
  - 1 onion | haché | chopped
  - 4 tomato | râpées | grated
  - 1 bird_chilli optional
  - 1.1 l water for_starch | pour le nsima | for the nsima
  - 330 g maize_flour for_starch
steps:
  - fr: Écaillez et videz les sardines, frottez-les des deux tiers du sel et laissez-les sécher 10 min sur une grille.
    en: Scale and gut the sardines, rub them with two thirds of the salt and let them dry on a rack for 10 min.
  - fr: Poêlez-les dans l’huile 4 min par face, sans les serrer, jusqu’à ce que la queue croustille. Réservez-les sur un plat.
    en: Pan-fry them in the oil for 4 min a side, well apart, until the tails are crisp. Set them on a dish.
  - fr: Dans la poêle, faites réduire 10 min l’oignon, les tomates, le piment entier et le reste du sel. Servez cette sauce dans un bol, près des poissons.
    en: In the pan, reduce the onion, tomatoes, whole chilli and remaining salt for 10 min. Serve this gravy in a bowl, next to the fish.
  - fr: Pendant ce temps, versez la farine de maïs dans l’eau chaude en trois fois, en laissant bouillir 10 min après la première, et battez bien le nsima.
    en: Meanwhile, add the maize flour to the hot water in three lots, letting it boil for 10 min after the first, and beat the nsima well.
    for_starch: true
