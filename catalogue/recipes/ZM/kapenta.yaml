title: {fr: Kapenta frais frit, en: Fried fresh kapenta}
aliases: [kapenta]
summary:
  fr: Minuscules sardines du lac Tanganyika frites le jour de la pêche, avec nshima et sauce tomate.
  en: Tiny Lake Tanganyika sardines fried on the day they are caught, with nshima and tomato gravy.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 35
frequency: sometimes
keeps: 0
goes_with: [zm-kalembula]
starch: {side: zm-nshima, dish: {fr: Kapenta frais frit, en: Fried fresh kapenta}, alternatives: [zm-nshima-ya-tute]}
art: {vessel: calabash, plating: beside, base: ball, sauce: chunky red, toppings: [small_fish gold]}
ingredients:
  - 320 g maize_flour for_starch
  - 1.1 l water for_starch | pour le nshima | for the nshima
  - 500 g whitebait
  - 4 tbsp vegetable_oil
  - 1 onion | en rondelles | in rings
  - 3 tomato | hachées | chopped
  - salt
steps:
  - fr: Mettez en route le nshima en fouettant la moitié de la farine de maïs dans l’eau tiède ; laissez-le bouillir 12 min.
    en: Get the nshima going by whisking half the maize flour into the warm water; let it boil for 12 min.
    for_starch: true
  - fr: Séchez et salez la petite friture, puis étalez-la dans l’huile très chaude 8 min, en ne la retournant qu’une fois.
    en: Dry and salt the whitebait, then spread it in the very hot oil for 8 min, turning only once.
  - fr: Épaississez le nshima en y battant le reste de la farine et gardez-le couvert sur feu doux.
    en: Stiffen the nshima by beating in the remaining flour and keep it covered over low heat.
    for_starch: true
  - fr: Sortez les poissons, faites fondre l’oignon et les tomates 8 min dans la poêle et servez cette sauce à part, pour garder le croustillant.
    en: Lift out the fish, soften the onion and tomatoes in the pan for 8 min and serve this gravy separately, to keep the crunch.
