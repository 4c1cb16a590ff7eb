title: {fr: Kunun aya, en: Kunun aya}
aliases: [kunu aya, tiger nut drink]
summary:
  fr: Boisson blanche de souchet, de dattes et de coco, bue très fraîche l’après-midi.
  en: A white drink of tiger nuts, dates and coconut, taken very cold in the afternoon.
type: drink
servings: 6
minutes: 80
frequency: regional
occasions: [iftar]
keeps: 1
advance:
  hours: 12
  fr: Triez et lavez le souchet, puis faites-le tremper au réfrigérateur.
  en: Pick over and wash the tiger nuts, then soak them in the fridge.
art: {vessel: glass, plating: pool, sauce: creamy cream, toppings: [date, coconut]}
ingredients:
  - 250 g tiger_nuts
  - 10 dates | dénoyautées | stoned
  - 150 g fresh_coconut
  - 10 g ginger
  - 1.3 l water
steps:
  - fr: Mixez 3 min le souchet égoutté, les dattes, la chair de coco et le gingembre avec la moitié de l’eau.
    en: Blend the drained tiger nuts, dates, coconut flesh and ginger with half the water for 3 min.
  - fr: Pressez dans une étamine, remixez le résidu avec le reste de l’eau et pressez encore.
    en: Squeeze through muslin, blend the chaff again with the remaining water and squeeze once more.
  - fr: Mettez 1 h au froid, secouez et buvez dans la journée, car la boisson tourne vite.
    en: Chill for 1 h, shake and drink the same day, as it sours quickly.
