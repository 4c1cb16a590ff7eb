title: {fr: Makarouna mbawkha, en: Libyan steamed pasta}
aliases: [makaruna imbaukha, مكرونة مبوخة]
summary:
  fr: Pâtes fines cuites à la vapeur comme un couscous, sous un ragoût d’agneau aux oignons et aux pois chiches, pour un déjeuner en famille.
  en: Fine pasta steamed like couscous, under a stew of lamb, onions and chickpeas, for a family lunch.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 110
frequency: everyday
keeps: 2
goes_with: [ly-shahi-cacahuetes]
art: {vessel: enamel, plating: crown, base: noodles gold, toppings: [meat, potato, onion rust, chickpeas]}
ingredients:
  - 320 g vermicelli
  - 700 g lamb | en morceaux | in pieces
  - 4 onion | émincés | sliced
  - 2 potato | coupées en deux | halved
  - 0.5 tin tinned_chickpeas | égouttés | drained
  - 3 tbsp tomato_paste
  - 2 tsp baharat | à défaut de hararat libyen | standing in for Libyan hararat
  - 3 cloves
  - 3 tbsp olive_oil
  - 1.5 l water
  - salt
steps:
  - fr: Saisissez l’agneau 6 min dans les deux tiers de l’huile, ajoutez baharat, concentré de tomate, sel et eau, et faites bouillir doucement 35 min.
    en: Sear the lamb in two thirds of the oil for 6 min, add the baharat, tomato purée, salt and water, and boil gently for 35 min.
  - fr: Ajoutez les oignons. Frottez les vermicelles brisés du reste d’huile, cachez-y les clous de girofle et mettez-les 20 min à la vapeur sur la marmite.
    en: Add the onions. Rub the broken vermicelli with the remaining oil, bury the cloves in it and steam over the pot for 20 min.
  - fr: Mouillez les pâtes de sauce, ajoutez pommes de terre et pois chiches au ragoût et reprenez la vapeur 28 min, jusqu’à ce que tout soit tendre.
    en: Wet the pasta with sauce, add the potatoes and chickpeas to the stew and steam for 28 min more, until all is tender.
  - fr: Ôtez les clous de girofle, arrosez encore de sauce et disposez le ragoût sur les pâtes.
    en: Pick out the cloves, ladle on more sauce and arrange the stew over the pasta.
