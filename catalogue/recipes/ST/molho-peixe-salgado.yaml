title: {fr: Poisson salé en sauce et fruit à pain, en: Salt fish in sauce with breadfruit}
aliases: [molho de peixe salgado]
summary:
  fr: Poisson salé effiloché dans une compotée de poivron et de persil, un repas de semaine avec du fruit à pain bouilli.
  en: Shredded salt fish in stewed pepper and parsley, a weekday meal with boiled breadfruit.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 50
frequency: everyday
keeps: 2
freezes: true
starch: {side: st-fruta-pao-cozida, dish: {fr: Poisson salé en sauce, en: Salt fish in sauce}, alternatives: [st-banana-cozida, st-matabala-cozida]}
advance:
  hours: 24
  fr: Faites dessaler la morue au réfrigérateur dès la veille, en changeant l’eau plusieurs fois.
  en: Soak the salt cod in the fridge from the day before, changing the water several times.
art: {vessel: enamel, plating: beside, base: tubers yellow, sauce: minced orange, toppings: [pepper green], finish: herbs}
ingredients:
  - 320 g salt_cod | sans arêtes | bones removed
  - 2 green_pepper
  - 4 tomato
  - 1 onion
  - 1 bird_chilli optional
  - 0.5 bunch parsley
  - 4 tbsp vegetable_oil
  - 1 kg breadfruit for_starch
steps:
  - fr: Échaudez la morue 5 min et effilochez-la, puis faites fondre les poivrons, l’oignon, les tomates et le piment émincés 12 min dans l’huile.
    en: Scald the salt cod for 5 min and shred it, then soften the sliced green peppers, onion, tomatoes and chilli in the oil for 12 min.
  - fr: Pendant ce temps, pelez le fruit à pain, ôtez le cœur et faites cuire les quartiers 25 min à l’eau bouillante.
    en: Meanwhile, peel and core the breadfruit and cook the wedges in boiling water for 25 min.
    for_starch: true
  - fr: Mélangez le poisson aux légumes et cuisez 12 min à feu assez vif.
    en: Mix the fish into the vegetables and cook for 12 min over fairly high heat.
  - fr: Ajoutez le persil haché.
    en: Add the chopped parsley.
  - fr: Versez sur le fruit à pain égoutté.
    en: Pour over the drained breadfruit.
    for_starch: true
