title: {fr: Ojojo, en: Ojojo}
aliases: [water yam fritters]
summary:
  fr: Beignets hérissés d’igname ailée râpée, mangés au matin en pays ijebu.
  en: Shaggy fritters of grated water yam, eaten in the morning in Ijebuland.
type: snack
meals: [breakfast]
servings: 4
minutes: 50
frequency: regional
keeps: 0
goes_with: [ng-ogi]
art: {vessel: leaf, plating: pile, toppings: [fritter tan, chilli], finish: herbs}
ingredients:
  - 800 g water_yam
  - 1 onion
  - 1 scotch_bonnet optional
  - 2 spring_onion
  - 600 ml vegetable_oil for_frying
  - 0.75 tsp salt
steps:
  - fr: Enfilez des gants, car l’igname ailée crue irrite la peau, puis pelez-la et râpez-la finement.
    en: Put on gloves, as raw water yam irritates the skin, then peel it and grate it finely.
  - fr: Ajoutez l’oignon, les oignons verts et le piment hachés, salez et battez 2 min pour aérer.
    en: Add the chopped onion, spring onions and Scotch bonnet, season and beat for 2 min to lighten.
  - fr: Déposez de petits tas dans l’huile à 170 °C, sans qu’ils se touchent.
    en: Drop small heaps into the oil at 170 °C, without letting them touch.
  - fr: Comptez 7 min par fournée, en les retournant à mi-cuisson, et égouttez-les bien dorés.
    en: Allow 7 min per batch, turning them halfway, and drain when deep gold.
