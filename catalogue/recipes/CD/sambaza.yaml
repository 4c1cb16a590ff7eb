title: {fr: Sambaza frits, en: Fried sambaza}
aliases: [isambaza, friture du lac Kivu]
summary:
  fr: Petits poissons du lac Kivu frits entiers, à picorer en fin d’après-midi à Goma et à Bukavu.
  en: Small Lake Kivu fish fried whole, picked at in the late afternoon in Goma and Bukavu.
type: starter
servings: 4
minutes: 35
frequency: regional
keeps: 0
art: {vessel: enamel, plating: pile, toppings: [small_fish gold, lime, onion]}
ingredients:
  - 500 g whitebait | à défaut de sambaza | in place of sambaza
  - 2 lime
  - 2 clove garlic
  - 70 g wheat_flour
  - 600 ml vegetable_oil for_frying
  - salt
steps:
  - fr: Rincez la petite friture et assaisonnez-la d’ail râpé, de sel et du jus de la moitié des citrons verts. Égouttez après 10 min.
    en: Rinse the whitebait and season with the grated garlic, salt and the juice of half the limes. Drain after 10 min.
  - fr: Roulez les poissons dans la farine et secouez-les dans un tamis.
    en: Roll the fish in the flour and shake them in a sieve.
  - fr: Faites-les frire par poignées 3 min par fournée dans l’huile à 185 °C, jusqu’à ce qu’ils soient raides et dorés. Servez avec le reste de citron vert.
    en: Drop by the handful into the oil at 185 °C for 3 min per batch, until stiff and golden. Serve with the remaining lime.
