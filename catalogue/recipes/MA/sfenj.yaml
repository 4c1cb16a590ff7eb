title: {fr: Sfenj, en: Sfenj}
aliases: [chfenj, beignets marocains, سفنج, شفنج]
summary:
  fr: Anneaux de pâte très aérée, frits à l’aube et emportés enfilés sur un brin de palmier.
  en: Rings of very airy dough, fried at dawn and carried home threaded on a strip of palm.
type: breakfast
meals: [breakfast]
servings: 6
minutes: 190
frequency: sometimes
keeps: 0
goes_with: [ma-the-menthe]
art: {vessel: enamel, plating: pile, toppings: [ring gold], finish: sugar}
ingredients:
  - 420 g wheat_flour
  - 2 tsp dried_yeast
  - 1 tsp salt
  - 340 ml water | tiède | warm
  - 1 l vegetable_oil for_frying
  - 50 g sugar
steps:
  - fr: "Battez à la main la farine, la levure, le sel et l’eau pendant 10 min : la pâte doit rester collante et filer."
    en: Beat the flour, yeast, salt and water by hand for 10 min; the dough should stay sticky and stringy.
  - fr: Laissez-la tripler de volume, environ 2 h 30, dans un endroit tiède.
    en: Leave it somewhere warm to triple in size, about 2 h 30.
  - fr: Les mains huilées, prélevez une boule de la taille d’un œuf, percez-la et élargissez le trou. Déposez doucement l’anneau dans l’huile à 185 °C.
    en: With oiled hands, pinch off an egg-sized ball, pierce it and widen the hole. Lower the ring gently into the oil at 185 °C.
  - fr: Faites frire 2 min par face et par fournée, jusqu’à ce que l’anneau soit gonflé et doré, puis égouttez-le et passez-le dans le sucre.
    en: Fry for 2 min a side per batch, until puffed and golden, then drain and dip in the sugar.
