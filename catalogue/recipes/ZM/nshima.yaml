title: {fr: Nshima, en: Nshima}
aliases: [ubwali, insima, buhobe]
summary:
  fr: Bouillie de maïs raffermie à la spatule et servie en grosses quenelles, midi et soir dans toute la Zambie.
  en: Maize porridge stiffened with a cooking stick and served in smooth lumps, noon and night all over Zambia.
type: side
servings: 4
minutes: 25
frequency: everyday
keeps: 0
same_as: mw-nsima
art: {vessel: calabash, plating: pool, base: ball}
ingredients:
  - 1.2 l water
  - 360 g maize_flour | blanche | white
steps:
  - fr: Faites tiédir l’eau, fouettez-y le tiers de la farine de maïs et tournez jusqu’à l’ébullition.
    en: Warm the water, whisk in a third of the maize flour and stir until it boils.
  - fr: Posez le couvercle de biais, car la bouillie éclabousse, et laissez-la sauter 10 min à feu moyen.
    en: Set the lid askew, as the porridge spits, and let it bubble for 10 min over medium heat.
  - fr: Ajoutez le reste poignée par poignée en battant contre la paroi, jusqu’à ce que la spatule tienne debout. Couvrez 5 min à feu doux.
    en: Add the rest a handful at a time, beating against the side, until the stick stands up. Cover for 5 min on low heat.
  - fr: Prélevez des portions ovales avec une grande cuillère trempée dans l’eau.
    en: Scoop out oval lumps with a large spoon dipped in water.
