title: {fr: Boulettes d’igname, en: Ghanaian yam balls}
summary:
  fr: Croquettes d’igname panées, passées sur les plateaux aux fiançailles.
  en: Crumbed yam croquettes, handed round on trays at engagements.
type: starter
servings: 6
minutes: 55
frequency: sometimes
occasions: [ceremony]
keeps: 1
art: {vessel: plate, plating: pile, toppings: [fritter gold], finish: herbs}
ingredients:
  - 800 g yam
  - 30 g margarine
  - 2 egg
  - 1 carrot | râpée fin | finely grated
  - 3 spring_onion | ciselés | sliced
  - 0.5 tsp white_pepper
  - 80 g breadcrumbs
  - 600 ml vegetable_oil for_frying
  - salt
steps:
  - fr: Faites bouillir l’igname pelée 20 min et écrasez-la brûlante avec la margarine, le poivre blanc et du sel.
    en: Boil the peeled yam for 20 min and mash it piping hot with the margarine, white pepper and salt.
  - fr: Ajoutez la carotte, les oignons verts et les jaunes des œufs, puis roulez des boules de la taille d’une balle de golf.
    en: Add the carrot, spring onions and the egg yolks, then roll into balls the size of a golf ball.
  - fr: Passez-les dans les blancs battus et la chapelure.
    en: Dip them in the beaten whites and the breadcrumbs.
  - fr: Faites-les dorer 3 min par fournée dans l’huile à 180 °C. Égouttez bien.
    en: Brown them in the oil at 180 °C for 3 min per batch. Drain well.
