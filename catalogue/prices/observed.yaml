# Medians of retail prices from the World Food Programme's Price Database, converted to the
# local currency per kilogram as bought. January to April 2026; coverage is uneven, and most
# markets are provincial or in crisis areas (Nigeria: Borno and Yobe; Algeria: Tindouf), so city
# prices differ. Each trailing comment gives the source's commodity and unit.
BF:
  currency: XOF
  prices:
    black_eyed_peas: {price: 424, month: 2026-03} # Beans (niebe), KG
    dried_maize: {price: 174, month: 2026-03} # Maize (white), KG
    millet: {price: 278, month: 2026-03} # Millet, KG
    raw_peanuts: {price: 616, month: 2026-03} # Groundnuts (shelled), KG
    rice: {price: 500, month: 2026-03} # Rice (imported), KG
    sorghum: {price: 202, month: 2026-03} # Sorghum (white), KG
BI:
  currency: BIF
  prices:
    beans: {price: 2800, month: 2026-03} # Beans (haricot, yellow), KG
    cassava_flour: {price: 1570, month: 2026-03} # Cassava flour, KG
    dried_maize: {price: 1780, month: 2026-03} # Maize (white), KG
    goat: {price: 31700, month: 2026-03} # Meat (goat), KG
    green_banana: {price: 1830, month: 2026-03} # Bananas, KG
    maize_flour: {price: 2180, month: 2026-03} # Maize flour, KG
    onion: {price: 4500, month: 2026-03} # Onions, KG
    palm_oil: {price: 9170, month: 2026-03} # Oil (palm), KG
    potato: {price: 1790, month: 2026-03} # Potatoes (Irish), KG
    salt: {price: 2930, month: 2026-03} # Salt, KG
    sweet_potato: {price: 1340, month: 2026-03} # Sweet potatoes, KG
    tomato: {price: 2960, month: 2026-03} # Tomatoes, KG
    vegetable_oil: {price: 15400, month: 2026-03} # Oil (vegetable), KG
BJ:
  currency: XOF
  prices:
    bambara_beans: {price: 855, month: 2026-03} # Groundnuts (Bambara), KG
    black_eyed_peas: {price: 517, month: 2026-03} # Beans (white), KG
    broken_rice: {price: 403, month: 2026-03} # Rice (Broken, local), KG
    cabbage: {price: 561, month: 2026-03} # Cabbage, KG
    carrot: {price: 701, month: 2026-03} # Carrots, KG
    cassava: {price: 133, month: 2026-03} # Cassava (fresh), KG
    cassava_flour: {price: 440, month: 2026-03} # Cassava flour, KG
    dried_chilli: {price: 2430, month: 2026-03} # Peppers (red, dry), KG
    dried_maize: {price: 149, month: 2026-03} # Maize (white), KG
    fresh_coconut: {price: 439, month: 2026-03} # Coconut (dried), KG
    gari: {price: 294, month: 2026-03} # Cassava meal (gari), KG
    green_plantain: {price: 569, month: 2026-03} # Plantains, KG
    leafy_greens: {price: 271, month: 2026-03} # Leafy vegetables, KG
    lemon: {price: 363, month: 2026-03} # Lemons, KG
    mackerel: {price: 1540, month: 2026-03} # Fish (fresh, silvi), KG
    millet: {price: 357, month: 2026-03} # Millet, KG
    okra: {price: 393, month: 2026-03} # Okra (fresh), KG
    onion: {price: 446, month: 2026-03} # Onions, KG
    orange: {price: 204, month: 2026-03} # Oranges, KG
    palm_oil: {price: 1030, month: 2026-03} # Oil (palm), L
    papaya: {price: 247, month: 2026-03} # Papaya, KG
    peanut_oil: {price: 1320, month: 2026-03} # Oil (groundnut), L
    potato: {price: 1000, month: 2026-03} # Potatoes, KG
    rice: {price: 532, month: 2026-03} # Rice (imported), KG
    ripe_plantain: {price: 569, month: 2026-03} # Plantains, KG
    snails: {price: 2520, month: 2026-03} # Snail, KG
    sorghum: {price: 292, month: 2026-03} # Sorghum (red), KG
    soybeans: {price: 300, month: 2026-03} # Soybeans, KG
    sweet_potato: {price: 240, month: 2026-03} # Sweet potatoes, KG
    tapioca: {price: 729, month: 2026-03} # Cassava meal (tapioca), KG
    taro: {price: 322, month: 2026-03} # Taro, KG
    tilapia: {price: 2000, month: 2026-03} # Fish (tilapia), KG
    tomato: {price: 468, month: 2026-03} # Tomatoes, KG
    wheat_berries: {price: 500, month: 2026-03} # Wheat, KG
    wheat_flour: {price: 520, month: 2026-03} # Wheat flour (imported), KG
    yam: {price: 366, month: 2026-03} # Yam (white), KG
    yam_flour: {price: 1000, month: 2026-03} # Yam (flour), KG
CD:
  currency: CDF
  prices:
    beef: {price: 16700, month: 2026-02} # Meat (beef), KG
    black_eyed_peas: {price: 2920, month: 2026-02} # Beans (niebe), KG
    cassava_flour: {price: 1330, month: 2026-02} # Cassava flour, KG
    dried_maize: {price: 1190, month: 2026-02} # Maize, KG
    fish: {price: 10000, month: 2026-02} # Fish (fresh), KG
    kidney_beans: {price: 4000, month: 2026-02} # Beans, KG
    maize_flour: {price: 2000, month: 2026-02} # Maize flour, KG
    palm_oil: {price: 3110, month: 2026-02} # Oil (palm), L
    pork: {price: 15000, month: 2026-02} # Meat (pork), KG
    rice: {price: 3330, month: 2026-02} # Rice (imported), KG
    salt: {price: 2000, month: 2026-02} # Salt, KG
    salt_cod: {price: 13200, month: 2026-02} # Fish (salted), KG
    smoked_fish: {price: 13800, month: 2026-02} # Fish (smoked), KG
    sugar: {price: 3650, month: 2026-02} # Sugar, KG
    vegetable_oil: {price: 7830, month: 2026-02} # Oil (vegetable), L
    wheat_flour: {price: 3420, month: 2026-02} # Wheat flour, KG
CF:
  currency: XAF
  prices:
    beef: {price: 3500, month: 2026-03} # Meat (beef), KG
    dried_maize: {price: 149, month: 2026-03} # Maize, KG
    palm_oil: {price: 870, month: 2026-03} # Oil (palm), L
    raw_peanuts: {price: 545, month: 2026-03} # Groundnuts (shelled), KG
    rice: {price: 775, month: 2026-03} # Rice, KG
    salt: {price: 410, month: 2026-03} # Salt, KG
    sesame_seeds: {price: 571, month: 2026-03} # Sesame, KG
    sorghum: {price: 176, month: 2026-03} # Sorghum, KG
    sugar: {price: 1200, month: 2026-03} # Sugar (white), KG
    white_beans: {price: 444, month: 2026-03} # Beans (white), KG
CG:
  currency: XAF
  prices:
    cassava_flour: {price: 465, month: 2026-02} # Cassava flour, KG
    rice: {price: 590, month: 2026-02} # Rice (mixed, low quality), KG
    salt: {price: 420, month: 2026-02} # Salt, KG
    vegetable_oil: {price: 1200, month: 2026-02} # Oil (vegetable), L
    white_beans: {price: 1460, month: 2026-02} # Beans (white), KG
CI:
  currency: XOF
  prices:
    beef: {price: 2250, month: 2026-04} # Meat (beef), KG
    black_eyed_peas: {price: 713, month: 2026-04} # Beans (niebe), KG
    cassava: {price: 338, month: 2026-03} # Cassava (fresh), KG
    dried_fish: {price: 4500, month: 2026-04} # Fish (dry), KG
    dried_maize: {price: 244, month: 2026-04} # Maize, KG
    mackerel: {price: 1470, month: 2026-04} # Fish (appolo), KG
    palm_oil: {price: 2040, month: 2026-03} # Oil (palm), L
    raw_peanuts: {price: 653, month: 2026-04} # Peanut, KG
    rice: {price: 513, month: 2026-04} # Rice (denikassia, imported), KG
    water_yam: {price: 352, month: 2026-04} # Yam (florido), KG
CM:
  currency: XAF
  prices:
    banana: {price: 311, month: 2026-03} # Bananas, KG
    beef: {price: 2320, month: 2026-03} # Meat (beef), KG
    black_eyed_peas: {price: 333, month: 2026-03} # Beans (niebe), KG
    cassava: {price: 200, month: 2026-03} # Cassava (fresh), KG
    cocoyam: {price: 261, month: 2026-03} # Cocoyam (macabo), KG
    dried_fish: {price: 1760, month: 2026-03} # Fish (tilapia, salted, dried), KG
    dried_maize: {price: 151, month: 2026-03} # Maize (white), KG
    dried_okra: {price: 929, month: 2026-03} # Okra (dry), KG
    egg: {price: 1750, month: 2026-03} # Eggs, 1 piece, at 57 g a piece
    garlic: {price: 1990, month: 2026-02} # Garlic, KG
    green_plantain: {price: 385, month: 2026-03} # Plantains, KG
    kidney_beans: {price: 509, month: 2026-03} # Beans (red), KG
    leafy_greens: {price: 1170, month: 2026-03} # Leafy vegetables, KG
    mackerel: {price: 1860, month: 2026-03} # Fish (mackerel, fresh), KG
    maize_flour: {price: 314, month: 2026-03} # Maize flour, KG
    mango: {price: 306, month: 2026-03} # Mangoes, KG
    milk_powder: {price: 8710, month: 2026-03} # Milk (powder), 400 G
    okra: {price: 337, month: 2026-03} # Okra (fresh), KG
    onion: {price: 255, month: 2026-03} # Onions, KG
    palm_oil: {price: 1090, month: 2026-03} # Oil (palm), L
    potato: {price: 545, month: 2026-03} # Potatoes (Irish), KG
    raw_peanuts: {price: 616, month: 2026-03} # Groundnuts (shelled), KG
    rice: {price: 536, month: 2026-03} # Rice (long grain, imported), KG
    ripe_plantain: {price: 385, month: 2026-03} # Plantains, KG
    salt: {price: 300, month: 2026-03} # Salt, KG
    sorghum: {price: 137, month: 2026-03} # Sorghum (red), KG
    sugar: {price: 900, month: 2026-03} # Sugar, KG
    taro: {price: 264, month: 2026-03} # Taro, KG
    tomato: {price: 359, month: 2026-03} # Tomatoes, KG
    vegetable_oil: {price: 1360, month: 2026-03} # Oil (vegetable, local), L
    wheat_flour: {price: 500, month: 2026-03} # Wheat flour, KG
    yam: {price: 727, month: 2026-03} # Yam, KG
DZ:
  currency: DZD
  prices:
    almonds: {price: 3250, month: 2026-03} # Almonds, KG
    apple: {price: 600, month: 2026-03} # Apples, KG
    baguette: {price: 45, month: 2026-03} # Bread, Unit, at 250 g a piece
    banana: {price: 738, month: 2026-03} # Bananas, KG
    buttermilk: {price: 146, month: 2026-03} # Lben, L
    camel: {price: 1500, month: 2026-03} # Meat (camel), KG
    carrot: {price: 150, month: 2026-03} # Carrots, KG
    chicken: {price: 523, month: 2026-03} # Meat (chicken), KG
    dates: {price: 550, month: 2026-03} # Dates, KG
    egg: {price: 325, month: 2026-03} # Eggs, 30 pcs, at 57 g a piece
    fine_semolina: {price: 155, month: 2026-03} # Semolina, KG
    green_tea: {price: 2500, month: 2026-03} # Tea (sahm), 100 G
    lamb: {price: 3100, month: 2026-03} # Meat (lamb), KG
    lentils: {price: 456, month: 2026-03} # Lentils (black), 800 G
    milk: {price: 146, month: 2026-03} # Milk, L
    onion: {price: 128, month: 2026-03} # Onions, KG
    pasta: {price: 193, month: 2026-03} # Pasta, 500 G
    potato: {price: 145, month: 2026-03} # Potatoes, KG
    processed_cheese: {price: 1140, month: 2026-03} # Cheese, 220 G
    raw_peanuts: {price: 620, month: 2026-03} # Peanut, KG
    rice: {price: 400, month: 2026-03} # Rice, KG
    sugar: {price: 110, month: 2026-03} # Sugar, KG
    tinned_sardines: {price: 1200, month: 2026-03} # Fish (sardine, canned), 125 G
    tinned_tuna: {price: 1540, month: 2026-03} # Fish (tuna, canned), 65 G
    tomato: {price: 173, month: 2026-03} # Tomatoes, KG
    vegetable_oil: {price: 196, month: 2026-03} # Oil, 5 L
    wheat_flour: {price: 125, month: 2026-03} # Wheat flour, KG
    white_beans: {price: 522, month: 2026-03} # Beans (white), 800 G
    yoghurt: {price: 278, month: 2026-03} # Yogurt, 90 G
EG:
  currency: EGP
  prices:
    chicken: {price: 101, month: 2026-03} # Meat (chicken, farm), KG
    cucumber: {price: 23.5, month: 2026-03} # Cucumbers (medium sized), KG
    dried_broad_beans: {price: 56.6, month: 2026-03} # Beans (fava, dry), KG
    egg: {price: 87.7, month: 2026-03} # Eggs (medium size), 1 piece, at 57 g a piece
    lentils: {price: 63.3, month: 2026-03} # Lentils, KG
    milk: {price: 34.5, month: 2026-03} # Milk (fresh), KG
    pasta: {price: 28.8, month: 2026-03} # Pasta, KG
    processed_cheese: {price: 329, month: 2026-03} # Cheese (local, processed, Nesto), 8 pcs, at 17 g a piece
    short_grain_rice: {price: 28.6, month: 2026-03} # Rice, KG
    sugar: {price: 40.1, month: 2026-03} # Sugar, KG
    tilapia: {price: 93.7, month: 2026-03} # Fish (tilapia), KG
    tomato: {price: 14.6, month: 2026-03} # Tomatoes, KG
    vegetable_oil: {price: 74.9, month: 2026-03} # Oil (cotton), 800 G
    wheat_flour: {price: 22.5, month: 2026-03} # Wheat flour (unpacked, 72%), KG
ET:
  currency: ETB
  prices:
    avocado: {price: 200, month: 2026-03} # Avocados, KG
    banana: {price: 92, month: 2026-03} # Bananas, KG
    beetroot: {price: 70, month: 2026-03} # Beetroots, KG
    butter: {price: 800, month: 2026-03} # Butter (cow milk), KG
    cabbage: {price: 55, month: 2026-03} # Cabbage, KG
    carrot: {price: 90, month: 2026-03} # Carrots, KG
    chard: {price: 75, month: 2026-03} # Swiss chard, KG
    chickpeas: {price: 135, month: 2026-03} # Chickpeas, 100 KG
    dried_broad_beans: {price: 130, month: 2026-03} # Beans (fava), 100 KG
    dried_maize: {price: 50, month: 2026-03} # Maize (white), 100 KG
    egg: {price: 351, month: 2026-03} # Eggs, Unit, at 57 g a piece
    garlic: {price: 400, month: 2026-03} # Garlic, KG
    green_chilli: {price: 175, month: 2026-03} # Peppers (green), KG
    honey: {price: 700, month: 2026-03} # Honey, KG
    kale: {price: 67.5, month: 2026-03} # Kale, KG
    kidney_beans: {price: 113, month: 2026-03} # Beans (kidney), 100 KG
    lentils: {price: 250, month: 2026-03} # Lentils, 100 KG
    linseed: {price: 320, month: 2026-03} # Lin seed, 100 KG
    macaroni: {price: 150, month: 2026-03} # Pasta (macaroni), KG
    mango: {price: 150, month: 2026-03} # Mangoes, KG
    milk: {price: 136, month: 2026-03} # Milk, L
    onion: {price: 40, month: 2026-03} # Onions, KG
    orange: {price: 105, month: 2026-01} # Oranges, KG
    papaya: {price: 145, month: 2026-03} # Papaya, KG
    pasta: {price: 224, month: 2026-03} # Pasta, KG
    potato: {price: 65, month: 2026-03} # Potatoes, KG
    raw_peanuts: {price: 400, month: 2026-03} # Groundnuts, 100 KG
    rice: {price: 140, month: 2026-03} # Rice, KG
    salt: {price: 50, month: 2026-03} # Salt, KG
    sesame_seeds: {price: 150, month: 2026-03} # Sesame, 100 KG
    sorghum: {price: 65, month: 2026-03} # Sorghum (white), 100 KG
    soybeans: {price: 203, month: 2026-03} # Soybeans, 100 KG
    spaghetti: {price: 240, month: 2026-03} # Pasta (spaghetti), KG
    split_peas: {price: 170, month: 2026-03} # Peas (split, dry), 100 KG
    sugar: {price: 200, month: 2026-03} # Sugar, KG
    sweet_potato: {price: 113, month: 2026-03} # Sweet potatoes, KG
    taro: {price: 50, month: 2026-02} # Taro, KG
    teff_flour: {price: 132, month: 2026-03} # Teff (white), 100 KG
    tomato: {price: 40, month: 2026-03} # Tomatoes, KG
    vegetable_oil: {price: 435, month: 2026-03} # Oil (vegetable), L
    wheat_berries: {price: 85, month: 2026-03} # Wheat (white), 100 KG
    wheat_flour: {price: 120, month: 2026-03} # Wheat flour, 100 KG
    white_beans: {price: 75, month: 2026-03} # Beans (haricot), 100 KG
GM:
  currency: GMD
  prices:
    apple: {price: 182, month: 2026-01} # Apples (red), KG
    aubergine: {price: 70.7, month: 2026-01} # Eggplants, KG
    baguette: {price: 68.6, month: 2026-01} # Bread, KG
    banana: {price: 103, month: 2026-01} # Bananas, KG
    beef: {price: 400, month: 2026-01} # Meat (beef), KG
    black_eyed_peas: {price: 100, month: 2026-01} # Beans (dry), KG
    bonga: {price: 125, month: 2026-01} # Fish (bonga), KG
    broken_rice: {price: 52, month: 2026-01} # Rice (small grain, imported), KG
    cabbage: {price: 104, month: 2026-01} # Cabbage, KG
    carrot: {price: 111, month: 2026-01} # Carrots, KG
    cassava: {price: 66.2, month: 2026-01} # Cassava, KG
    cassava_leaves: {price: 38.7, month: 2026-01} # Cassava leaves, KG
    catfish: {price: 300, month: 2026-01} # Fish (catfish), KG
    chicken: {price: 315, month: 2026-01} # Meat (chicken), KG
    chilli: {price: 250, month: 2026-01} # Peppers (fresh), KG
    cocoa_powder: {price: 1000, month: 2026-01} # Cocoa (powder), 200 G
    cucumber: {price: 99.3, month: 2026-01} # Cucumbers, KG
    dates: {price: 183, month: 2026-01} # Dates, KG
    dried_fish: {price: 175, month: 2026-01} # Fish (dry), KG
    dried_maize: {price: 54.6, month: 2026-01} # Maize, KG
    egg: {price: 263, month: 2026-01} # Eggs, Unit, at 57 g a piece
    gari: {price: 100, month: 2026-01} # Cassava meal (gari), KG
    garlic: {price: 300, month: 2026-01} # Garlic, KG
    goat: {price: 450, month: 2026-01} # Meat (goat), KG
    honey: {price: 400, month: 2026-01} # Honey, KG
    lemon: {price: 127, month: 2026-01} # Lemons, KG
    lettuce: {price: 127, month: 2026-01} # Lettuce, KG
    mango: {price: 33.2, month: 2026-01} # Mangoes, KG
    milk: {price: 75, month: 2026-01} # Milk, KG
    millet: {price: 53.9, month: 2026-01} # Millet, KG
    mutton: {price: 467, month: 2026-01} # Meat (sheep), KG
    okra: {price: 220, month: 2026-01} # Okra (fresh), KG
    onion: {price: 90, month: 2026-01} # Onions, KG
    orange: {price: 67.7, month: 2026-01} # Oranges (big size), KG
    palm_oil: {price: 163, month: 2026-01} # Oil (palm), L
    peanut_paste: {price: 154, month: 2026-01} # Groundnuts (paste), KG
    pork: {price: 200, month: 2026-01} # Meat (pork), KG
    potato: {price: 100, month: 2026-01} # Potatoes (Irish), KG
    prawns: {price: 235, month: 2026-01} # Shrimps, KG
    pumpkin: {price: 61.6, month: 2026-01} # Pumpkin, KG
    raw_peanuts: {price: 156, month: 2026-01} # Groundnuts (shelled), KG
    rice: {price: 72, month: 2026-01} # Rice (long grain, imported), KG
    salt: {price: 37.5, month: 2026-01} # Salt, KG
    smoked_fish: {price: 172, month: 2026-01} # Fish (smoked), KG
    sugar: {price: 72, month: 2026-01} # Sugar, KG
    sweet_potato: {price: 58.6, month: 2026-01} # Sweet potatoes, KG
    tilapia: {price: 125, month: 2026-01} # Fish (tilapia), KG
    tinned_sardines: {price: 400, month: 2026-01} # Fish (sardine, canned), 125 G
    tomato: {price: 115, month: 2026-01} # Tomatoes, KG
    tomato_paste: {price: 214, month: 2026-01} # Tomatoes (paste), 70 G
    vegetable_oil: {price: 136, month: 2026-01} # Oil (vegetable), L
    watermelon: {price: 34.6, month: 2026-01} # Watermelons, KG
    yoghurt: {price: 280, month: 2026-01} # Yogurt, 125 G
KE:
  currency: KES
  prices:
    banana: {price: 58.8, month: 2026-03} # Bananas, Unit, at 170 g a piece
    camel: {price: 668, month: 2026-03} # Meat (camel), KG
    dried_maize: {price: 63.2, month: 2026-03} # Maize, KG
    goat: {price: 800, month: 2026-03} # Meat (goat), KG
    kidney_beans: {price: 118, month: 2026-03} # Beans (dry), KG
    maize_flour: {price: 96, month: 2026-03} # Maize flour, KG
    milk: {price: 98.8, month: 2026-01} # Milk (UHT), 500 ML
    potato: {price: 70.5, month: 2026-03} # Potatoes (Irish), KG
    rice: {price: 111, month: 2026-03} # Rice, KG
    salt: {price: 59.4, month: 2026-03} # Salt, 200 G
    sugar: {price: 117, month: 2026-03} # Sugar, KG
    vegetable_oil: {price: 270, month: 2026-03} # Oil (vegetable), L
    wheat_flour: {price: 100, month: 2026-03} # Wheat flour, KG
LS:
  currency: LSL
  prices:
    kidney_beans: {price: 47.8, month: 2026-01} # Beans (sugar-red), 500 G
    maize_flour: {price: 8.76, month: 2026-01} # Maize meal, 12.5 KG
    split_peas: {price: 37.2, month: 2026-01} # Peas (split, dry), 500 G
    vegetable_oil: {price: 50.5, month: 2026-01} # Oil (sunflower), 750 ML
    wheat_flour: {price: 11.2, month: 2026-01} # Wheat flour, 12.5 KG
    wholemeal_bread: {price: 31.7, month: 2026-01} # Bread (brown), Loaf, at 500 g a piece
LY:
  currency: LYD
  prices:
    black_tea: {price: 28, month: 2026-03} # Tea (black), 250 G
    chicken: {price: 28.8, month: 2026-03} # Meat (chicken), KG
    couscous: {price: 6.19, month: 2026-03} # Couscous, KG
    egg: {price: 12.7, month: 2026-03} # Eggs, 30 pcs, at 57 g a piece
    green_chilli: {price: 5, month: 2026-03} # Chili (green), KG
    green_tea: {price: 20, month: 2026-03} # Tea (green), 250 G
    lamb: {price: 79.3, month: 2026-03} # Meat (lamb), KG
    milk: {price: 5.83, month: 2026-03} # Milk (pasteurized), L
    onion: {price: 3.5, month: 2026-03} # Onions, KG
    pasta: {price: 6.26, month: 2026-03} # Pasta, 500 G
    potato: {price: 4.75, month: 2026-03} # Potatoes, KG
    rice: {price: 5.62, month: 2026-03} # Rice, KG
    salt: {price: 1, month: 2026-03} # Salt, KG
    sugar: {price: 4.5, month: 2026-03} # Sugar, KG
    tinned_chickpeas: {price: 9.7, month: 2026-03} # Chickpeas, 400 G
    tinned_tuna: {price: 25, month: 2026-03} # Fish (tuna, canned), 200 G
    tinned_white_beans: {price: 9.7, month: 2026-03} # Beans, 400 G
    tomato: {price: 4, month: 2026-03} # Tomatoes, KG
    tomato_paste: {price: 11.3, month: 2026-03} # Tomatoes (paste), 400 G
    vegetable_oil: {price: 12.6, month: 2026-03} # Oil (vegetable), L
    wheat_flour: {price: 3.5, month: 2026-03} # Wheat flour, KG
MG:
  currency: MGA
  prices:
    bambara_beans: {price: 5000, month: 2026-01} # Groundnuts (Bambara), KG
    black_eyed_peas: {price: 3200, month: 2026-01} # Beans (niebe, white), KG
    cassava: {price: 1500, month: 2026-01} # Cassava (fresh), KG
    lima_beans: {price: 4000, month: 2026-01} # Beans (pois de cap), KG
    maize_grits: {price: 2200, month: 2026-01} # Maize (crushed), KG
    rice: {price: 2780, month: 2026-01} # Rice (imported), KG
    vegetable_oil: {price: 10900, month: 2026-01} # Oil (vegetable, packaged), L
    white_beans: {price: 6000, month: 2026-01} # Beans (haricot, white), KG
ML:
  currency: XOF
  prices:
    banana: {price: 785, month: 2026-03} # Bananas, KG
    beef: {price: 3000, month: 2026-03} # Meat (beef), KG
    black_eyed_peas: {price: 600, month: 2026-03} # Beans (niebe), KG
    cabbage: {price: 698, month: 2026-03} # Cabbage, KG
    cassava: {price: 320, month: 2026-03} # Cassava, KG
    cassava_leaves: {price: 250, month: 2026-03} # Cassava leaves, KG
    dried_fish: {price: 1840, month: 2026-03} # Fish (dry), KG
    dried_maize: {price: 225, month: 2026-03} # Maize, KG
    egg: {price: 1750, month: 2026-03} # Eggs, Unit (tray of 30), at 57 g a piece
    fine_semolina: {price: 500, month: 2026-03} # Semolina, KG
    goat: {price: 3660, month: 2026-03} # Meat (goat), KG
    lettuce: {price: 420, month: 2026-03} # Lettuce, KG
    macaroni: {price: 800, month: 2026-03} # Pasta (macaroni), 500 G
    milk_powder: {price: 4000, month: 2026-03} # Milk (powder), 500 G
    millet: {price: 250, month: 2026-03} # Millet, KG
    mutton: {price: 3880, month: 2026-03} # Meat (mutton), KG
    onion: {price: 500, month: 2026-03} # Onions, KG
    orange: {price: 725, month: 2026-03} # Oranges, KG
    palm_oil: {price: 1370, month: 2026-03} # Oil (palm), L
    potato: {price: 303, month: 2026-03} # Potatoes (red), KG
    raw_peanuts: {price: 725, month: 2026-03} # Groundnuts (shelled), KG
    rice: {price: 450, month: 2026-03} # Rice (local), KG
    salt: {price: 261, month: 2026-03} # Salt, KG
    shallot: {price: 398, month: 2026-03} # Onions (shallot), KG
    smoked_fish: {price: 2580, month: 2026-03} # Fish (smoked), KG
    sorghum: {price: 221, month: 2026-03} # Sorghum, KG
    spaghetti: {price: 815, month: 2026-03} # Pasta (spaghetti), 500 G
    sugar: {price: 600, month: 2026-03} # Sugar, KG
    sweet_potato: {price: 328, month: 2026-03} # Sweet potatoes, KG
    tomato: {price: 685, month: 2026-03} # Tomatoes, KG
    tomato_paste: {price: 1430, month: 2026-03} # Tomatoes (paste), 70 G
    vegetable_oil: {price: 1140, month: 2026-03} # Oil (vegetable), L
    wheat_berries: {price: 780, month: 2026-03} # Wheat, KG
    wheat_flour: {price: 500, month: 2026-03} # Wheat flour, KG
MR:
  currency: MRU
  prices:
    apple: {price: 97, month: 2026-03} # Apples, KG
    aubergine: {price: 42.5, month: 2026-04} # Eggplants, KG
    banana: {price: 120, month: 2026-04} # Bananas, KG
    beef: {price: 240, month: 2026-04} # Meat (beef), KG
    black_eyed_peas: {price: 90, month: 2026-04} # Beans (niebe), KG
    bonga: {price: 121, month: 2026-04} # Fish (sardinelle, yaboye), Unit, at 220 g a piece
    cabbage: {price: 40, month: 2026-04} # Cabbage, KG
    camel: {price: 262, month: 2026-04} # Meat (camel), KG
    carrot: {price: 42.5, month: 2026-04} # Carrots, KG
    cassava: {price: 43.3, month: 2026-04} # Cassava, KG
    chicken_thigh: {price: 124, month: 2026-04} # Meat (chicken, legs), KG
    dates: {price: 103, month: 2026-04} # Dates, KG
    dried_fish: {price: 155, month: 2026-04} # Fish (dry), KG
    dried_maize: {price: 30, month: 2026-04} # Maize, KG
    goat: {price: 300, month: 2026-04} # Meat (small ruminant), KG
    macaroni: {price: 40, month: 2026-04} # Pasta (macaroni), KG
    milk: {price: 48.5, month: 2026-04} # Milk (cow, fresh), L
    milk_powder: {price: 180, month: 2026-04} # Milk (powder), KG
    millet: {price: 37.9, month: 2026-04} # Millet, KG
    mutton: {price: 300, month: 2026-04} # Meat (small ruminant), KG
    okra: {price: 68.3, month: 2026-04} # Gombo, KG
    onion: {price: 40, month: 2026-04} # Onions, KG
    orange: {price: 60, month: 2026-04} # Oranges, KG
    potato: {price: 40, month: 2026-04} # Potatoes, KG
    raw_peanuts: {price: 70.8, month: 2026-04} # Groundnuts, KG
    rice: {price: 34.9, month: 2026-04} # Rice (local), KG
    salt: {price: 20, month: 2026-04} # Salt (iodised), KG
    sorghum: {price: 38.1, month: 2026-04} # Sorghum (taghalit), KG
    sugar: {price: 39.4, month: 2026-04} # Sugar, KG
    sweet_potato: {price: 40, month: 2026-04} # Sweet potatoes, KG
    tomato: {price: 40, month: 2026-04} # Tomatoes, KG
    vegetable_oil: {price: 83.3, month: 2026-04} # Oil (vegetable), L
    wheat_berries: {price: 20, month: 2026-04} # Wheat, KG
    wheat_flour: {price: 28.6, month: 2026-04} # Wheat flour, KG
MW:
  currency: MWK
  prices:
    black_eyed_peas: {price: 2950, month: 2026-04} # Cowpeas, KG
    cassava: {price: 2000, month: 2026-03} # Cassava, KG
    dried_maize: {price: 1050, month: 2026-04} # Maize, KG
    dried_small_fish: {price: 8000, month: 2026-03} # Fish (small, dry), KG
    egg: {price: 8770, month: 2026-03} # Eggs, Unit, at 57 g a piece
    kidney_beans: {price: 5460, month: 2026-04} # Beans, KG
    pigeon_peas: {price: 2120, month: 2026-04} # Pigeon peas, KG
    raw_peanuts: {price: 8000, month: 2026-03} # Groundnuts (shelled), KG
    rice: {price: 4000, month: 2026-03} # Rice, KG
    sorghum: {price: 1000, month: 2026-03} # Sorghum, KG
    soybeans: {price: 3000, month: 2026-03} # Soybeans, KG
    sugar: {price: 5180, month: 2026-04} # Sugar, KG
    sweet_potato: {price: 556, month: 2026-03} # Sweet potatoes, KG
    tomato: {price: 1800, month: 2026-03} # Tomatoes, KG
    vegetable_oil: {price: 8370, month: 2026-04} # Oil (vegetable), L
NE:
  currency: XOF
  prices:
    black_eyed_peas: {price: 337, month: 2026-03} # Beans (niebe), KG
    dried_maize: {price: 190, month: 2026-03} # Maize, KG
    millet: {price: 231, month: 2026-03} # Millet, KG
    rice: {price: 500, month: 2026-03} # Rice (imported), KG
    salt: {price: 269, month: 2026-03} # Salt, KG
    sorghum: {price: 196, month: 2026-03} # Sorghum, KG
    vegetable_oil: {price: 1210, month: 2026-03} # Oil (vegetable), L
NG:
  currency: NGN
  prices:
    amaranth_leaves: {price: 333, month: 2026-03} # Spinach, 300 G
    banana: {price: 536, month: 2026-04} # Bananas, 1.3 KG
    beef: {price: 6000, month: 2026-04} # Meat (beef), KG
    black_eyed_peas: {price: 773, month: 2026-04} # Beans (white), 2.5 KG
    egg: {price: 3630, month: 2026-04} # Eggs, 30 pcs, at 57 g a piece
    goat: {price: 6200, month: 2026-04} # Meat (goat), KG
    maize_flour: {price: 646, month: 2026-04} # Maize flour, 2.1 KG
    milk_powder: {price: 10000, month: 2026-04} # Milk (powder), 400 G
    millet: {price: 346, month: 2026-04} # Millet, 2.6 KG
    onion: {price: 600, month: 2026-03} # Onions, 0.5 KG
    orange: {price: 917, month: 2026-03} # Oranges, 400 G
    palm_oil: {price: 2720, month: 2026-03} # Oil (palm), L
    parboiled_rice: {price: 875, month: 2026-03} # Rice (local), 2.7 KG
    raw_peanuts: {price: 1410, month: 2026-03} # Groundnuts, 2.2 KG
    rice: {price: 875, month: 2026-03} # Rice (local), 2.7 KG
    salt: {price: 1000, month: 2026-04} # Salt, 250 G
    seasoning_cube: {price: 3950, month: 2026-03} # Seasoning (maggi cube), 400 G
    sorghum: {price: 268, month: 2026-03} # Sorghum, 2.7 KG
    sugar: {price: 2000, month: 2026-04} # Sugar, 500 G
    tomato: {price: 400, month: 2026-03} # Tomatoes, 0.5 KG
    vegetable_oil: {price: 2720, month: 2026-04} # Oil (vegetable), L
    watermelon: {price: 621, month: 2026-04} # Watermelons, 2.1 KG
    yam: {price: 1110, month: 2026-03} # Yam, 2.5 KG
RW:
  currency: RWF
  prices:
    beef: {price: 7000, month: 2026-02} # Meat (beef), KG
    cabbage: {price: 250, month: 2026-02} # Cabbage, KG
    cassava: {price: 417, month: 2026-02} # Cassava, KG
    cassava_flour: {price: 600, month: 2026-02} # Cassava flour, KG
    cassava_leaves: {price: 500, month: 2026-02} # Cassava leaves, KG
    dried_fish: {price: 3500, month: 2026-02} # Fish (dry), KG
    dried_maize: {price: 600, month: 2026-03} # Maize, KG
    green_banana: {price: 400, month: 2026-02} # Bananas, KG
    kidney_beans: {price: 800, month: 2026-03} # Beans (dry), KG
    maize_flour: {price: 950, month: 2026-03} # Maize flour, KG
    palm_oil: {price: 3260, month: 2026-02} # Oil (palm), L
    potato: {price: 450, month: 2026-02} # Potatoes (Irish), KG
    rice: {price: 1400, month: 2026-03} # Rice (imported), KG
    salt: {price: 600, month: 2026-03} # Salt, KG
    sorghum: {price: 875, month: 2026-02} # Sorghum, KG
    sugar: {price: 1700, month: 2026-02} # Sugar, KG
    vegetable_oil: {price: 3140, month: 2026-03} # Oil, L
SD:
  currency: SDG
  prices:
    beef: {price: 22800, month: 2026-04} # Meat (beef), KG
    dried_broad_beans: {price: 7130, month: 2026-04} # Beans (fava, egyptian), KG
    goat: {price: 30500, month: 2026-04} # Meat (goat), KG
    milk_powder: {price: 24600, month: 2026-04} # Milk (powder), KG
    millet: {price: 1760, month: 2026-03} # Millet, 3.5 KG
    onion: {price: 1500, month: 2026-04} # Onions, KG
    salt: {price: 2500, month: 2026-04} # Salt (iodised), KG
    sorghum: {price: 1190, month: 2026-03} # Sorghum, 3 KG
    sugar: {price: 3830, month: 2026-04} # Sugar, KG
    vegetable_oil: {price: 9310, month: 2026-04} # Oil (vegetable), L
    wheat_flour: {price: 3190, month: 2026-04} # Wheat flour, KG
SL:
  currency: SLE # The source quotes old leones (SLL): 1,000 SLL = 1 SLE
  prices:
    beef: {price: 157, month: 2026-03} # Meat (beef), KG
    black_eyed_peas: {price: 38.6, month: 2026-03} # Cowpeas, KG
    cassava: {price: 8.97, month: 2026-03} # Cassava, KG
    cassava_leaves: {price: 10.4, month: 2026-03} # Cassava leaves, KG
    dried_maize: {price: 38.4, month: 2026-03} # Maize, KG
    gari: {price: 12.5, month: 2026-03} # Cassava meal (gari), KG
    okra: {price: 38.7, month: 2026-03} # Okra (fresh), KG
    onion: {price: 41.7, month: 2026-03} # Onions, KG
    palm_oil: {price: 35.1, month: 2026-03} # Oil (palm), L
    pigeon_peas: {price: 26.9, month: 2026-03} # Pigeon peas, KG
    raw_peanuts: {price: 33.3, month: 2026-03} # Groundnuts (shelled), KG
    rice: {price: 16.4, month: 2026-03} # Rice (imported), KG
    salt: {price: 13, month: 2026-03} # Salt, KG
    sugar: {price: 24.1, month: 2026-03} # Sugar, KG
    sweet_potato: {price: 11.1, month: 2026-03} # Sweet potatoes, KG
    sweet_potato_leaves: {price: 11.6, month: 2026-03} # Potato Leaves, KG
    vegetable_oil: {price: 44.9, month: 2026-03} # Oil (vegetable), L
SN:
  currency: XOF
  prices:
    black_eyed_peas: {price: 800, month: 2026-03} # Beans (niebe), KG
    broken_rice: {price: 325, month: 2026-03} # Rice (imported), KG
    dried_maize: {price: 250, month: 2026-03} # Maize (local), KG
    millet: {price: 276, month: 2026-03} # Millet, KG
    raw_peanuts: {price: 700, month: 2026-03} # Groundnuts (shelled), KG
    rice: {price: 500, month: 2026-03} # Rice (ordinary, first quality), KG
    sorghum: {price: 300, month: 2026-03} # Sorghum, KG
SO:
  currency: SOS
  prices:
    black_eyed_peas: {price: 44700, month: 2026-03} # Cowpeas, KG
    dried_maize: {price: 26900, month: 2026-03} # Maize (white), KG
    goat: {price: 201000, month: 2026-03} # Meat (goat), KG
    onion: {price: 30000, month: 2026-03} # Onions, KG
    pasta: {price: 33000, month: 2026-03} # Pasta, KG
    potato: {price: 28500, month: 2026-03} # Potatoes, KG
    rice: {price: 28500, month: 2026-03} # Rice (imported), KG
    salt: {price: 14700, month: 2026-03} # Salt, KG
    sorghum: {price: 24800, month: 2026-03} # Sorghum (red), KG
    sugar: {price: 29500, month: 2026-03} # Sugar (white), KG
    vegetable_oil: {price: 64100, month: 2026-03} # Oil (vegetable, imported), L
    wheat_flour: {price: 24000, month: 2026-03} # Wheat flour (imported), KG
SS:
  currency: SSP
  prices:
    cabbage: {price: 15000, month: 2026-04} # Cabbage, KG
    cassava_leaves: {price: 8000, month: 2026-04} # Cassava leaves, KG
    dried_broad_beans: {price: 20000, month: 2026-04} # Beans (fava, dry), KG
    dried_maize: {price: 4100, month: 2026-04} # Maize (white), 3.5 KG
    kale: {price: 10000, month: 2026-04} # Sukuma wiki, KG
    kidney_beans: {price: 13600, month: 2026-04} # Beans (red), KG
    maize_flour: {price: 8000, month: 2026-04} # Maize meal, KG
    onion: {price: 13800, month: 2026-04} # Onions, KG
    pumpkin_leaves: {price: 7020, month: 2026-04} # Pumpkin leaves, KG
    rice: {price: 10000, month: 2026-04} # Rice, KG
    salt: {price: 5870, month: 2026-04} # Salt, KG
    sorghum: {price: 3600, month: 2026-04} # Sorghum (local), 3.5 KG
    sugar: {price: 10000, month: 2026-04} # Sugar (brown, imported), KG
    tomato: {price: 12000, month: 2026-04} # Tomatoes, KG
    vegetable_oil: {price: 17400, month: 2026-04} # Oil (vegetable), L
    wheat_flour: {price: 9520, month: 2026-04} # Wheat flour, KG
TD:
  currency: XAF
  prices:
    black_eyed_peas: {price: 331, month: 2026-02} # Beans (niebe), KG
    dates: {price: 1270, month: 2026-01} # Dates, KG
    dried_fish: {price: 2310, month: 2026-01} # Fish (dry), KG
    dried_maize: {price: 213, month: 2026-02} # Maize (white), KG
    dried_okra: {price: 1620, month: 2026-01} # Okra (dry), KG
    garlic: {price: 2930, month: 2026-02} # Garlic, KG
    millet: {price: 202, month: 2026-02} # Millet, KG
    onion: {price: 563, month: 2026-02} # Onions (red), KG
    pasta: {price: 963, month: 2026-01} # Pasta, KG
    peanut_oil: {price: 1520, month: 2026-01} # Oil (groundnut), L
    raw_peanuts: {price: 452, month: 2026-02} # Groundnuts (shelled), KG
    red_onion: {price: 563, month: 2026-02} # Onions (red), KG
    rice: {price: 642, month: 2026-02} # Rice (imported), KG
    salt: {price: 541, month: 2026-01} # Salt, KG
    sesame_seeds: {price: 453, month: 2026-02} # Sesame, KG
    sorghum: {price: 150, month: 2026-02} # Sorghum (red), KG
    sugar: {price: 926, month: 2026-01} # Sugar, KG
    sweet_potato: {price: 186, month: 2026-02} # Sweet potatoes, KG
    wheat_flour: {price: 764, month: 2026-02} # Wheat flour, KG
UG:
  currency: UGX
  prices:
    cassava: {price: 609, month: 2026-04} # Cassava (fresh), KG
    cassava_flour: {price: 1740, month: 2026-04} # Cassava flour, KG
    dried_fish: {price: 23400, month: 2026-04} # Fish (dry), KG
    dried_maize: {price: 1410, month: 2026-04} # Maize (white), KG
    finger_millet_flour: {price: 4390, month: 2026-04} # Millet flour, KG
    kidney_beans: {price: 3460, month: 2026-04} # Beans, KG
    leafy_greens: {price: 2090, month: 2026-04} # Leafy vegetables, KG
    maize_flour: {price: 2650, month: 2026-04} # Maize flour, KG
    milk: {price: 1920, month: 2026-04} # Milk (fresh), L
    salt: {price: 1910, month: 2026-04} # Salt, KG
    sorghum: {price: 1790, month: 2026-04} # Sorghum, KG
    vegetable_oil: {price: 8510, month: 2026-04} # Oil (vegetable), L
ZM:
  currency: ZMW
  prices:
    salt: {price: 11, month: 2026-01} # Salt, KG
