title: {fr: Sambaza et frites, en: Sambaza and chips}
aliases: [isambaza]
summary:
  fr: Friture du lac Kivu croquée entière avec des frites et du citron, le repas des rives de Rubavu et de Karongi.
  en: Lake Kivu whitebait crunched whole with chips and lemon, the lakeside meal of Rubavu and Karongi.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 60
frequency: regional
keeps: 0
goes_with: [ke-kachumbari]
art: {vessel: enamel, plating: beside, base: fries, toppings: [small_fish gold, lime yellow, onion]}
ingredients:
  - 1 kg potato
  - 800 ml vegetable_oil for_frying
  - 500 g whitebait | à défaut de sambaza | in place of sambaza
  - 60 g wheat_flour
  - 1 tsp salt
  - 1 red_onion | en anneaux | in rings
  - 1 lemon
  - 2 tsp chilli_paste optional
steps:
  - fr: Détaillez les pommes de terre pelées en frites, essuyez-les et faites-les frire dans l’huile à 170 °C, 11 min par fournée. Tenez-les au chaud.
    en: Cut the peeled potatoes into chips, wipe them dry and fry in the oil at 170 °C for 11 min per batch. Keep them hot.
  - fr: Pendant ce temps, lavez la petite friture, épongez-la et secouez-la dans un sac avec la farine et la moitié du sel.
    en: Meanwhile, wash the whitebait, blot it and shake it in a bag with the flour and half the salt.
  - fr: Montez l’huile à 185 °C et faites-y frire les poissons 3 min par fournée, jusqu’à ce qu’ils cassent net.
    en: Raise the oil to 185 °C and fry the fish for 3 min per batch, until they snap cleanly.
  - fr: Poudrez les frites du reste de sel et servez le tout avec l’oignon cru, le citron et la pâte de piment.
    en: Dust the chips with the remaining salt and serve it all with the raw onion, lemon and chilli paste.
