# What a value stands for.

region:
  west_africa: BF, BJ, CI, CV, GH, GM, GN, GW, LR, ML, MR, NE, NG, SL, SN, TG
  north_africa: DZ, EG, LY, MA, TN
  maghreb: DZ, MA, TN
  east_africa: BI, DJ, ER, ET, KE, RW, SO, SS, TZ, UG
  horn_of_africa: DJ, ER, ET, SO
  central_africa: CD, CF, CG, CM, GA, GQ, TD
  southern_africa: BW, LS, MW, MZ, NA, SZ, ZA, ZM, ZW
  indian_ocean: KM, MG, MU, SC
  sahel: BF, ML, MR, NE, TD
  tuareg: ML, NE
diet:
  vegetarian: meat, fish, shellfish
  vegan: meat, fish, shellfish, eggs, dairy, honey
  pescatarian: meat
  halal: pork, alcohol
  kosher: pork, shellfish
  teetotal: alcohol
  coeliac: gluten
  mild: chilli
style:
  swallow: fufu, foufou, foutou, eba, amala, semo, semovita, pounded yam, igname pilee, toh, tuwo,
    ugali, sadza, nsima, nshima, banku, placali, akoume, posho, funge, akpu, poundo
  one_pot: jollof, pilau, pilao, riz gras, thiebou, benachin, mbakhalou, dakhine, potee, pottage,
    asaro, githeri, ragout d igname, ragout de patate, chorba, harira, chakchouka, tajine
  cooling: jus, juice, salade, salad, glace, iced, lemonade, citronnade, smoothie, zobo, sobolo,
    gnamakoudji, thiakry, degue, lben, raib
  warming: soupe, soup, bouillon, broth, chorba, harira, ragout, tajine, tea, coffee, chai,
    kinkeliba
  portable: sandwich, baguette, pastel, fataya, samosa, sambusa, briouate, bourek, pie, roll, rolex,
    shawarma, jollof, pilau, riz gras, fried rice, puff puff
  baked: biscuit, cookie, cake, tarte, tart, pie, sable
  fried: beignet, fritter, puff puff, mandazi, mikate, sfenj, chin chin, alloco, dodo, accara
# The foods that no tip or substitute recommends, by the id of a medical entry.
condition:
  hypertension: &salty salt, stock cube, smoked or dried fish, smoked or dried meat, fermented fish,
    yeet, dried shrimp, ground crayfish, anchovies, soy sauce, fish sauce, preserved lemon, potash,
    bicarbonate of soda, tinned sardines, tinned tuna, tinned mackerel, corned beef, sausage, bacon,
    olives, kethiakh, salt cod, instant noodles
  kidney: *salty
  cholesterol: salt, stock cube, smoked or dried fish, smoked or dried meat, palm oil, butter, ghee
  diabetes: &sweet sugar, honey, syrup, molasses, jam, condensed milk, dates
  obesity: *sweet
  pregnancy: alcohol, liver
  breastfeeding: alcohol
  liver_disease: alcohol
  baby: salt, sugar, honey, stock cube, chilli
  ulcer: chilli, alcohol, coffee
  gout: offal, beef, lamb, shellfish, alcohol
  coeliac: gluten
