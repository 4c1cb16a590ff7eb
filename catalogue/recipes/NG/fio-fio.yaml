title: {fr: Fio-fio à l’igname, en: Fio-fio with yam}
aliases: [agbugbu, ayaraya ji, pigeon pea and yam]
summary:
  fr: Pois d’Angole et igname liés d’huile rouge à l’oignon, le repas de tous les jours autour d’Enugu.
  en: Pigeon peas and yam bound with oniony palm oil, everyday food around Enugu.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 105
frequency: regional
keeps: 3
advance:
  hours: 8
  fr: Mettez les pois d’Angole à tremper dans beaucoup d’eau.
  en: Put the pigeon peas to soak in plenty of water.
art: {vessel: calabash, plating: pool, base: beans brown, toppings: [cassava gold, onion, leaves]}
ingredients:
  - 250 g pigeon_peas
  - 600 g yam
  - 2 onion | émincés | sliced
  - 1 scotch_bonnet optional | pilé | pounded
  - 40 g ugba
  - 3 tbsp palm_oil
  - 4 sprig scent_leaf
  - salt
steps:
  - fr: Égouttez les pois d’Angole, faites-les bouillir à feu vif 10 min dans une eau neuve, puis 55 min à feu modéré.
    en: Drain the pigeon peas, boil them hard in fresh water for 10 min, then over moderate heat for 55 min.
  - fr: Ajoutez l’igname pelée, en cubes, et cuisez 20 min de plus. Égouttez.
    en: Add the peeled, cubed yam and cook for a further 20 min. Drain.
  - fr: Faites blondir les oignons 6 min dans l’huile de palme, puis ajoutez le piment, l’ugba rincé et du sel pour 3 min.
    en: Soften the onions in the palm oil for 6 min, then add the Scotch bonnet, rinsed ugba and salt for 3 min.
  - fr: Versez-y pois et igname et mélangez en brisant un peu les cubes. Finissez par le basilic africain.
    en: Tip in the peas and yam and mix, breaking the cubes a little. Finish with the scent leaf.
