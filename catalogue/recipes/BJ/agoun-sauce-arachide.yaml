title: {fr: Agoun sauce arachide, en: Agoun with peanut sauce}
aliases: [igname pilée, sokoro, tchokourou]
summary:
  fr: Igname pilée à plusieurs pilons, sauce d’arachide au mouton et au fromage peul, la halte de midi à Dassa.
  en: Yam pounded by several pestles, with a peanut sauce of mutton and Fulani cheese, the midday stop at Dassa.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 95
festive: true
frequency: sometimes
occasions: [ceremony]
keeps: 3
freezes: true
starch: {side: ng-pounded-yam, dish: {fr: Sauce arachide au mouton, en: Peanut sauce with mutton}, alternatives: [ci-riz-blanc, bj-telibo-nature, bj-pate-de-mais]}
art: {vessel: clay, plating: beside, base: ball white, sauce: smooth caramel orange, toppings: [meat, cheese]}
ingredients:
  - 1.8 kg yam for_starch
  - 700 g lamb | en morceaux | in pieces
  - 200 g wagashi
  - 150 g peanut_paste
  - 3 tomato
  - 1 onion
  - 3 clove garlic
  - 15 g ginger
  - 2 green_chilli optional
  - 1.4 l water | pour la sauce | for the sauce
  - salt
steps:
  - fr: Faites suer le mouton 10 min avec l’oignon, l’ail et le gingembre écrasés. Ajoutez l’eau et les tomates mixées, salez et cuisez 35 min.
    en: Sweat the lamb for 10 min with the crushed onion, garlic and ginger. Add the water and blended tomatoes, season and cook for 35 min.
  - fr: Délayez-y la pâte d’arachide, ajoutez les piments entiers et le wagashi rincé, en tranches. Laissez frémir 30 min ; la sauce reste fluide.
    en: Stir in the peanut butter and add the whole chillies and the rinsed, sliced wagashi. Simmer for 30 min; the sauce stays runny.
  - fr: Pendant ce temps, faites bouillir l’igname épluchée, en tronçons, 25 min sans sel.
    en: Meanwhile, boil the peeled yam in chunks, unsalted, for 25 min.
    for_starch: true
  - fr: Pilez-la morceau par morceau 10 min, en mouillant le pilon, jusqu’à ce qu’elle claque et s’étire. Servez sans attendre avec la sauce.
    en: Pound it piece by piece for 10 min, wetting the pestle, until it smacks and stretches. Serve without delay with the sauce.
    for_starch: true
