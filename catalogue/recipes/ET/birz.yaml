title: {fr: Birz, en: Birz}
aliases: [berz]
summary:
  fr: Eau de miel reposée, offerte aux fêtes à ceux qui ne boivent pas d’hydromel.
  en: Rested honey water, offered at feasts to those who do not drink mead.
type: drink
servings: 6
minutes: 10
frequency: sometimes
occasions: [ceremony, christmas, easter]
keeps: 3
advance:
  hours: 48
  fr: Dissolvez le miel dans l’eau, ajoutez le gingembre et laissez reposer au réfrigérateur dans un bocal couvert.
  en: Dissolve the honey in the water, add the ginger and leave in a covered jar in the fridge.
art: {vessel: glass, plating: pool, sauce: clear gold}
ingredients:
  - 220 g honey
  - 1.3 l water | bouillie et refroidie | boiled and cooled
  - 15 g ginger | en lamelles | sliced
steps:
  - fr: Retirez à la cuillère l’écume et la cire montées en surface.
    en: Spoon off any foam and wax that have risen to the top.
  - fr: Filtrez à travers un linge fin sans entraîner le dépôt.
    en: Filter through fine cloth, leaving the sediment behind.
  - fr: Servez très frais, dans de petites carafes ou des verres.
    en: Serve very cold, in small flasks or glasses.
