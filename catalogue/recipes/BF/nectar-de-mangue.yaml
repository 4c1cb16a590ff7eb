title: {fr: Nectar de mangue, en: Mango nectar}
summary:
  fr: Un jus épais, servi bien frais à la saison où les mangues abondent.
  en: A thick juice, served well chilled in the season when mangoes are plentiful.
type: drink
servings: 6
minutes: 90
frequency: sometimes
keeps: 2
freezes: true
art: {vessel: glass, plating: pool, sauce: smooth gold, toppings: [lime]}
ingredients:
  - 3 mango | très mûres | very ripe
  - 800 ml water
  - 40 g sugar
  - 1 lime
steps:
  - fr: Pelez les mangues, raclez les noyaux et chauffez la chair 5 min avec l’eau et le sucre.
    en: Peel the mangoes, scrape the stones and heat the flesh with the water and sugar for 5 min.
  - fr: Mixez et poussez à travers une passoire pour retenir les fibres.
    en: Blend and push through a strainer to catch the fibres.
  - fr: Avivez de jus de citron vert, laissez tiédir et gardez 1 h au réfrigérateur.
    en: Brighten with lime juice, let it cool and keep in the fridge for 1 h.
